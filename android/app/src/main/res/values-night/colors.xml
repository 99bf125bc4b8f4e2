<resources>
    <color name="lisan_background">#0D1117</color>
    <color name="lisan_primary">#00E592</color>
</resources>
