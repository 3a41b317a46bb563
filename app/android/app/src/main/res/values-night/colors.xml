<resources>
    <color name="brand">#93C5FD</color>
    <color name="page">#0B1320</color>
    <color name="text">#FFFFFF</color>
    <color name="border">#2E3B52</color>
</resources>
