<resources>
    <string name="app_name">토키</string>
</resources>
