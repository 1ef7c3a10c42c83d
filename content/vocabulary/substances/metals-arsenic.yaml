families: [metals]
classes:
  - id: inorganic-arsenic-compounds
    label: arsenic et ses composés minéraux
    links:
      RG-20: l'arsenic et ses composés minéraux
      RG-20bis: poussières ou de vapeurs arsenicales
      RA-10: l'arsenic et ses composés minéraux
  - id: metal-arsenides
    label: arséniures métalliques
    links: { RG-21: préparation et emploi des arséniures métalliques }
entries:
  - name: arsenic
    cas: { 7440-38-2: clp }
    synonyms: [arsenic inorganique, composés minéraux de l'arsenic, arsénites, arséniates]
    classes: [inorganic-arsenic-compounds]
  - name: trioxyde de diarsenic
    cas: { 1327-53-3: clp }
    synonyms:
      [
        anhydride arsénieux,
        trioxyde d'arsenic,
        oxyde d'arsenic,
        arsenic blanc,
        As2O3,
        arsenic trioxide,
        sesquioxyde d'arsenic,
        oxyde arsénieux,
      ]
    classes: [inorganic-arsenic-compounds]
    links: { RG-20bis: anhydride arsénieux }
  - name: pentaoxyde de diarsenic
    cas: { 1303-28-2: clp }
    synonyms:
      [anhydride arsénique, pentoxyde d'arsenic, As2O5, arsenic pentoxide, pentoxyde de diarsenic]
    classes: [inorganic-arsenic-compounds]
  - name: acide arsénique
    cas: { 7778-39-4: tsca }
    synonyms: [acide orthoarsénique, arsenic acid]
    classes: [inorganic-arsenic-compounds]
  - name: trichlorure d'arsenic
    cas: { 7784-34-1: canada }
    synonyms: [arsenic trichloride]
    classes: [inorganic-arsenic-compounds]
  - name: tribromure d'arsenic
    cas: { 7784-33-0: tsca }
    synonyms: [arsenic tribromide]
    classes: [inorganic-arsenic-compounds]
  - name: triiodure d'arsenic
    cas: { 7784-45-4: tsca }
    synonyms: [arsenic triiodide]
    classes: [inorganic-arsenic-compounds]
  - name: trisulfure d'arsenic
    cas: { 1303-33-9: tsca }
    synonyms: [orpiment, sulfure d'arsenic, arsenic trisulfide]
    classes: [inorganic-arsenic-compounds]
  - name: réalgar
    synonyms: [sulfure rouge d'arsenic]
    classes: [inorganic-arsenic-compounds]
  - name: arséniate de potassium
    cas: { 7784-41-0: tsca }
    synonyms: [potassium arsenate]
    classes: [inorganic-arsenic-compounds]
  - name: arsénite de potassium
    cas: { 13464-35-2: tsca }
    synonyms: [potassium arsenite]
    classes: [inorganic-arsenic-compounds]
  - name: arsénopyrite
    synonyms: [mispickel, arsénopyrites aurifères]
    classes: [inorganic-arsenic-compounds]
    links: { RG-20ter: arséno-pyrites aurifères }
  - name: arséniure de gallium
    cas: { 1303-00-0: clp }
    synonyms: [GaAs, AsGa, gallium arsenide]
    classes: [inorganic-arsenic-compounds, metal-arsenides]
  - name: arséniure d'indium
    cas: { 1303-11-3: tsca }
    synonyms: [indium arsenide]
    classes: [inorganic-arsenic-compounds, metal-arsenides]
  - name: arséniure de zinc
    cas: { 12006-40-5: tsca }
    synonyms: [zinc arsenide]
    classes: [inorganic-arsenic-compounds, metal-arsenides]
