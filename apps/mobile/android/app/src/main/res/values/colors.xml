<resources>
    <color name="accent">#0B6E3B</color>
    <color name="icon_background">#0D7A42</color>
    <color name="page">#F3F3EF</color>
</resources>
