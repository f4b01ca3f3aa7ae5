<resources>
    <string name="app_name" translatable="false">Event Sales</string>
    <string name="widget_name">Followed event</string>
    <string name="widget_description">Tickets sold and revenue for the event you follow.</string>
    <string name="widget_empty">Follow an event in the app</string>
</resources>
