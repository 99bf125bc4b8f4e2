<resources>
    <bool name="lisan_is_light_theme">true</bool>
</resources>
