<resources>
    <color name="brand">#1D4ED8</color>
    <color name="page">#F9FAFB</color>
</resources>
