<!-- Written by `npm run icons`. -->
<resources>
  <color name="logo_start">#006ACE</color>
  <color name="logo_end">#008480</color>
</resources>
