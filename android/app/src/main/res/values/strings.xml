<resources>
    <string name="app_name">Teamwright</string>
</resources>
