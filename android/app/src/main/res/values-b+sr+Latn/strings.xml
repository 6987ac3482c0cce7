<resources>
    <string name="app_name">Pozornik</string>
</resources>
