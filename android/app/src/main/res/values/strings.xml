<resources>
    <string name="app_name">Aseel</string>
</resources>
