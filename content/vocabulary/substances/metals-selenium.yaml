families: [metals]
classes:
  - id: inorganic-selenium-compounds
    label: sélénium et ses dérivés minéraux
    links: { RG-75: exposition au sélénium et à ses dérivés minéraux }
entries:
  - name: sélénium
    cas: { 7782-49-2: clp }
    synonyms: [sels de sélénium]
    classes: [inorganic-selenium-compounds]
  - name: dioxyde de sélénium
    cas: { 7446-08-4: tsca }
    synonyms: [anhydride sélénieux, oxyde de sélénium, selenium dioxide]
    classes: [inorganic-selenium-compounds]
  - name: trioxyde de sélénium
    cas: { 13768-86-0: pubchem }
    synonyms: [selenium trioxide]
    classes: [inorganic-selenium-compounds]
  - name: acide sélénieux
    cas: { 7783-00-8: canada }
    synonyms: [selenious acid]
    classes: [inorganic-selenium-compounds]
  - name: acide sélénique
    cas: { 7783-08-6: tsca }
    synonyms: [selenic acid]
    classes: [inorganic-selenium-compounds]
  - name: séléniure d'hydrogène
    cas: { 7783-07-5: canada }
    synonyms: [hydrogène sélénié, hydrogen selenide]
    classes: [inorganic-selenium-compounds]
  - name: sélénite de sodium
    cas: { 10102-18-8: clp, 26970-82-1: pubchem }
    synonyms: [sodium selenite]
    classes: [inorganic-selenium-compounds, skin-sensitisers]
  - name: séléniate de sodium
    cas: { 13410-01-0: tsca }
    synonyms: [sélénate de sodium, sodium selenate]
    classes: [inorganic-selenium-compounds]
  - name: sélénite de potassium
    cas: { 10431-47-7: tsca }
    synonyms: [potassium selenite]
    classes: [inorganic-selenium-compounds]
  - name: séléniate de potassium
    cas: { 7790-59-2: tsca }
    synonyms: [potassium selenate]
    classes: [inorganic-selenium-compounds]
  - name: sélénite de baryum
    cas: { 13718-59-7: tsca }
    synonyms: [barium selenite]
    classes: [inorganic-selenium-compounds]
  - name: séléniate de baryum
    cas: { 7787-41-9: tsca }
    synonyms: [barium selenate]
    classes: [inorganic-selenium-compounds]
  - name: sélénite de zinc
    cas: { 13597-46-1: tsca }
    synonyms: [zinc selenite]
    classes: [inorganic-selenium-compounds]
  - name: sulfure de sélénium
    cas: { 7488-56-4: canada, 7446-34-6: pubchem }
    synonyms: [disulfure de sélénium, selenium sulfide]
    classes: [inorganic-selenium-compounds]
  - name: hexafluorure de sélénium
    cas: { 7783-79-1: pubchem }
    synonyms: [selenium hexafluoride]
    classes: [inorganic-selenium-compounds]
  - name: oxychlorure de sélénium
    cas: { 7791-23-3: tsca }
    synonyms: [selenium oxychloride]
    classes: [inorganic-selenium-compounds]
  - name: tétrachlorure de sélénium
    cas: { 10026-03-6: tsca }
    synonyms: [selenium tetrachloride]
    classes: [inorganic-selenium-compounds]
  - name: séléniure de zinc
    cas: { 1315-09-9: tsca }
    synonyms: [ZnSe, zinc selenide]
    classes: [inorganic-selenium-compounds]
  - name: séléniure de sodium
    cas: { 1313-85-5: tsca }
    synonyms: [sodium selenide]
    classes: [inorganic-selenium-compounds]
