<resources>
    <string name="app_name">Spineout</string>
</resources>
