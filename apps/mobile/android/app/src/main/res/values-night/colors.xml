<resources>
    <color name="bootsplash_background">#09090B</color>
</resources>
