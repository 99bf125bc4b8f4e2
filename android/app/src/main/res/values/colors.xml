<!-- The values come from src/theme/palettes.js. -->
<resources>
    <color name="lisan_background">#F6F8FB</color>
    <color name="lisan_icon_background">#0A68DA</color>
    <color name="lisan_primary">#0A68DA</color>
</resources>
