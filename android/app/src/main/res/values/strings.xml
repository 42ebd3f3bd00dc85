<resources>
    <string name="app_name">Overshoulder</string>
</resources>
