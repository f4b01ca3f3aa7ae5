<resources>
    <color name="page">#000000</color>
    <color name="card">#111111</color>
    <color name="accent">#FFCC00</color>
    <color name="text">#FFFFFF</color>
    <color name="text_muted">#A0AAB5</color>
</resources>
