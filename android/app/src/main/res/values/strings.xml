<resources>
    <string name="app_name">Lisan</string>
</resources>
