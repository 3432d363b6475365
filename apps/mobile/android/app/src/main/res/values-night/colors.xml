<resources>
    <color name="accent">#6FE7AC</color>
    <color name="page">#0B0F0D</color>
</resources>
