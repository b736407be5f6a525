<resources>
    <color name="brand">#4f46e5</color>
    <color name="accent">#4f46e5</color>
    <color name="page">#f8fafc</color>
</resources>
