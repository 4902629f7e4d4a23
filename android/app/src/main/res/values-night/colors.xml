<resources>
    <color name="brand_stroke">#FF9A3E</color>
    <color name="window_background">#222527</color>
</resources>
