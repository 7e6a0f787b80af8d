<resources>
    <string name="app_name">Tocki</string>
</resources>
