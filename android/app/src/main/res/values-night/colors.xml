<resources>
  <color name="launch_background">#171717</color>
  <bool name="has_light_background">false</bool>
</resources>
