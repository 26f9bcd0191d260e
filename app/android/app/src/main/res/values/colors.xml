<resources>
    <color name="brand">#5D5FEE</color>
    <color name="page">#FFFFFF</color>
</resources>
