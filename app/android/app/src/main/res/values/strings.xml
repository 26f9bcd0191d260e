<resources>
    <string name="app_name">Small Business Analytics</string>
</resources>
