<resources>
    <color name="app_background">#14172A</color>
</resources>
