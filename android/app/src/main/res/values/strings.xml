<resources>
    <string name="app_name">Dawakosh</string>
</resources>
