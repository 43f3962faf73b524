<resources>
    <!-- These equal the palette in src/theme/tokens.ts. -->
    <color name="page">#ECFEFF</color>
    <color name="action">#0E7490</color>
</resources>
