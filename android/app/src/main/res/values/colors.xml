<resources>
    <color name="app_background">#FFF9F0</color>
</resources>
