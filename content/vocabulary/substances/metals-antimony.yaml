families: [metals]
classes:
  - id: antimony-compounds
    label: antimoine et ses dérivés
    links: { RG-73: l'antimoine et ses dérivés }
entries:
  - name: antimoine
    cas: { 7440-36-0: sandre }
    synonyms: [antimony, Sb, régule d'antimoine, sels d'antimoine]
    classes: [antimony-compounds]
  - name: trioxyde d'antimoine
    cas: { 1309-64-4: clp }
    synonyms:
      [trioxyde de diantimoine, oxyde d'antimoine, blanc d'antimoine, Sb2O3, antimony trioxide]
    classes: [antimony-compounds]
  - name: tétraoxyde d'antimoine
    cas: { 1332-81-6: tsca }
    synonyms: [antimony tetroxide]
    classes: [antimony-compounds]
  - name: pentoxyde d'antimoine
    cas: { 1314-60-9: tsca }
    synonyms: [pentaoxyde de diantimoine, antimony pentoxide]
    classes: [antimony-compounds]
  - name: trisulfure d'antimoine
    cas: { 1345-04-6: tsca }
    synonyms: [sulfure d'antimoine, stibnite, antimony trisulfide]
    classes: [antimony-compounds]
  - name: pentasulfure d'antimoine
    cas: { 1315-04-4: tsca }
    synonyms: [antimony pentasulfide]
    classes: [antimony-compounds]
  - name: trichlorure d'antimoine
    cas: { 10025-91-9: clp }
    synonyms: [chlorure d'antimoine, antimony trichloride]
    classes: [antimony-compounds]
  - name: pentachlorure d'antimoine
    cas: { 7647-18-9: clp }
    synonyms: [antimony pentachloride]
    classes: [antimony-compounds]
  - name: trifluorure d'antimoine
    cas: { 7783-56-4: clp }
    synonyms: [antimony trifluoride]
    classes: [antimony-compounds, inorganic-fluorides]
  - name: pentafluorure d'antimoine
    cas: { 7783-70-2: tsca }
    synonyms: [antimony pentafluoride]
    classes: [antimony-compounds, inorganic-fluorides]
  - name: tribromure d'antimoine
    cas: { 7789-61-9: canada }
    synonyms: [antimony tribromide]
    classes: [antimony-compounds]
  - name: hydrure d'antimoine
    cas: { 7803-52-3: canada }
    synonyms: [stibine, hydrogène antimonié, antimony hydride]
    classes: [antimony-compounds]
  - name: triacétate d'antimoine
    cas: { 6923-52-0: tsca }
    synonyms: [antimony triacetate]
    classes: [antimony-compounds]
  - name: glycolate d'antimoine
    cas: { 29736-75-2: tsca }
    synonyms: [antimony glycolate]
    classes: [antimony-compounds]
  - name: antimoniate de sodium
    cas: { 15432-85-6: tsca, 33908-66-6: tsca }
    synonyms: [sodium antimonate]
    classes: [antimony-compounds]
  - name: tartrate d'antimoine et de potassium
    cas: { 28300-74-5: pubchem }
    synonyms: [antimony potassium tartrate]
    classes: [antimony-compounds]
  - name: antimoniure d'indium
    cas: { 1312-41-0: tsca }
    synonyms: [indium antimonide]
    classes: [antimony-compounds]
  - name: antimoniure de gallium
    cas: { 12064-03-8: tsca }
    synonyms: [gallium antimonide]
    classes: [antimony-compounds]
  - name: triphénylantimoine
    cas: { 603-36-1: tsca }
    synonyms: [triphenylstibine]
    classes: [antimony-compounds]
