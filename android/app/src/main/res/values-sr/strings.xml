<resources>
    <string name="app_name">Позорник</string>
</resources>
