<resources>
    <string name="app_name">أصيل</string>
</resources>
