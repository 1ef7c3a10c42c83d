families: [organic-dusts]
classes:
  - id: plant-textiles
    label: textiles d'origine végétale
    links: { RG-66: "textiles d'origine végétale (notamment coton, sisal, kapok, chanvre, lin)" }
entries:
  - name: fibres textiles végétales
    synonyms: [poussières textiles, fibres végétales]
    classes: [plant-textiles, respiratory-sensitisers]
    links: { RG-90: poussières textiles végétales, RA-54: poussières textiles végétales }
  - name: coton
    synonyms: [poussière de coton, fibres de coton, cotton]
    classes: [plant-textiles, respiratory-sensitisers]
    links:
      {
        RG-90: poussières textiles végétales,
        RA-54: poussières textiles végétales,
        RG-66bis: filatures du coton,
      }
  - name: lin
    synonyms: [poussière de lin, fibres de lin, flax]
    classes: [plant-textiles, respiratory-sensitisers]
    links: { RG-90: 'poussières textiles végétales', RA-54: 'poussières textiles végétales' }
  - name: chanvre
    synonyms: [poussière de chanvre, fibres de chanvre, hemp]
    classes: [plant-textiles, respiratory-sensitisers]
    links: { RG-90: 'poussières textiles végétales', RA-54: 'poussières textiles végétales' }
  - name: sisal
    synonyms: [poussière de sisal]
    classes: [plant-textiles, respiratory-sensitisers]
    links: { RG-90: 'poussières textiles végétales' }
  - name: jute
    synonyms: [toile de jute]
    classes: [plant-textiles, respiratory-sensitisers]
  - name: kapok
    classes: [plant-textiles, respiratory-sensitisers]
