<resources>
    <color name="brand">#152D5E</color>
    <color name="page">#F8FAFC</color>
    <color name="text">#111827</color>
    <color name="border">#E5E7EB</color>
    <color name="icon_background">#152D5E</color>
</resources>
