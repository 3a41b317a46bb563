<resources>
    <string name="app_name">Carpool</string>
</resources>
