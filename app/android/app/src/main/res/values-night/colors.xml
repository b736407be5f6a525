<resources>
    <color name="accent">#a5b4fc</color>
    <color name="page">#0f172a</color>
</resources>
