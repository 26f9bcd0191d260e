<resources>
    <color name="page">#13131F</color>
</resources>
