<resources>
  <color name="launch_background">#ECF1F3</color>
  <bool name="has_light_background">true</bool>
</resources>
