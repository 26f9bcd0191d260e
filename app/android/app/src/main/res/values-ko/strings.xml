<resources>
    <string name="app_name">소상공인 도우미</string>
</resources>
