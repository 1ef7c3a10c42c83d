families: [allergens]
classes:
  - id: pine-extracts
    label: produits d'extraction du pin
    links: { RG-65: Produits d'extraction du pin }
  - id: rosin-derivatives
    label: dérivés de la colophane
    links: { RG-65: colophane et ses dérivés }
entries:
  - name: essence de térébenthine
    cas: { 8006-64-2: clp, 9005-90-7: tsca }
    synonyms: [térébenthine, turpentine, térébène]
    classes: [skin-sensitisers, liquid-hydrocarbons]
    links: { RG-65: essence de térébenthine }
  - name: alpha-pinène
    cas: { 80-56-8: pubchem }
    synonyms: [pinène]
    classes: [pine-extracts, skin-sensitisers, liquid-hydrocarbons]
  - name: bêta-pinène
    cas: { 127-91-3: pubchem }
    classes: [pine-extracts, skin-sensitisers, liquid-hydrocarbons]
  - name: delta-3-carène
    cas: { 13466-78-9: pubchem }
    synonyms: [3-carène]
    classes: [pine-extracts, skin-sensitisers, liquid-hydrocarbons]
  - name: huile de pin
    cas: { 8002-09-3: tsca }
    synonyms: [pine oil]
    classes: [pine-extracts, skin-sensitisers]
  - name: tall oil
    cas: { 8002-26-4: tsca }
    synonyms: [tallol]
    classes: [pine-extracts, skin-sensitisers]
  - name: colophane
    cas: { 8050-09-7: tsca }
    synonyms: [rosin, colophony, résine de pin, flux de soudure à la colophane, fumées de colophane]
    classes: [skin-sensitisers, respiratory-sensitisers]
    links: { RG-65: colophane et ses dérivés, RG-66: colophane chauffée }
  - name: acide abiétique
    cas: { 514-10-3: pubchem }
    synonyms: [abietic acid]
    classes: [rosin-derivatives, skin-sensitisers, respiratory-sensitisers]
    links: { RG-66: colophane chauffée }
  - name: colophane hydrogénée
    cas: { 65997-06-0: tsca }
    classes: [rosin-derivatives, skin-sensitisers]
  - name: ester glycérique de colophane
    cas: { 8050-31-5: tsca }
    classes: [rosin-derivatives, skin-sensitisers]
  - name: ester de colophane et de pentaérythritol
    cas: { 8050-26-8: tsca }
    classes: [rosin-derivatives, skin-sensitisers]
