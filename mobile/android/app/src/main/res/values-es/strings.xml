<resources>
    <string name="widget_name">Evento que sigues</string>
    <string name="widget_description">Entradas vendidas e ingresos del evento que sigues.</string>
    <string name="widget_empty">Sigue un evento en la app</string>
</resources>
