families: [mineral-dusts]
classes:
  - id: crystalline-silica
    label: silice cristalline
    links:
      RG-25: poussières de silice cristalline
      RA-22: poussières de silice cristalline
  - id: siliceous-materials
    label: matériaux renfermant de la silice cristalline
    links:
      RG-25: poussières renfermant de la silice cristalline
      RA-22: poussières de silice cristalline
entries:
  - name: silice cristalline
    synonyms:
      [
        silice,
        silice libre,
        poussières de silice,
        silice alvéolaire,
        silice cristalline alvéolaire,
        dioxyde de silicium cristallin,
        SiO2 cristallin,
        crystalline silica,
      ]
    classes: [crystalline-silica]
  - name: quartz
    cas: { 14808-60-7: tsca }
    synonyms: [quartz alpha, poussières de quartz, silice broyée]
    classes: [crystalline-silica]
  - name: cristobalite
    cas: { 14464-46-1: tsca }
    classes: [crystalline-silica]
  - name: tridymite
    classes: [crystalline-silica]
  - name: sable
    synonyms:
      [
        sable siliceux,
        sable de silice,
        sable de quartz,
        sable de fonderie,
        poussières de sable,
        silica sand,
      ]
    classes: [siliceous-materials]
  - name: granit
    synonyms: [granite, poussières de granit]
    classes: [siliceous-materials]
  - name: grès
    synonyms: [poussières de grès, sandstone]
    classes: [siliceous-materials]
  - name: silex
    synonyms: [flint]
    classes: [siliceous-materials]
  - name: roches siliceuses
    synonyms:
      [quartzite, gneiss, pierre meulière, poussières de roche, poussières de pierre, ballast]
    classes: [siliceous-materials]
  - name: ardoise
    synonyms: [poudre d'ardoise, schiste, slate]
    classes: [siliceous-materials]
    links: { RG-25: polissage de l'ardoise }
  - name: pierre reconstituée
    synonyms: [pierre artificielle, quartz aggloméré, quartz de synthèse, engineered stone]
    classes: [siliceous-materials]
  - name: poussières de céramique
    synonyms:
      [
        poussières de carrelage,
        poussières de brique,
        poussières de porcelaine,
        poussières de faïence,
        grès cérame,
      ]
    classes: [siliceous-materials]
  - name: tripoli
    classes: [siliceous-materials]
  - name: terre de diatomées calcinée
    cas: { 68855-54-9: tsca, 91053-39-3: tsca }
    synonyms: [kieselguhr calciné, diatomite calcinée, calcined diatomaceous earth]
    classes: [siliceous-materials]
    links:
      RG-25: calcination de terres à diatomées et utilisations des produits de cette calcination
