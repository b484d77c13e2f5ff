<resources>
  <string name="app_name">Tickset</string>
</resources>
