<resources>
    <string name="app_name">Vertecor</string>
</resources>
