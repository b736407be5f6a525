<resources>
    <string name="app_name" translatable="false">Brakeline</string>
</resources>
