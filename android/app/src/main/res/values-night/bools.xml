<resources>
    <bool name="lisan_is_light_theme">false</bool>
</resources>
