<resources>
    <color name="brand">#FF9A3E</color>
    <color name="brand_stroke">#D46A00</color>
    <color name="window_background">#FFFFFF</color>
</resources>
