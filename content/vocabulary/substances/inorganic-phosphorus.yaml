families: [other-chemicals]
classes:
  - id: phosphides
    label: phosphures
    links:
      RG-5: fabrication de certains dérivés du phosphore, notamment des phosphures
entries:
  - name: phosphore
    cas: { 7723-14-0: canada }
    synonyms: [phosphore rouge, phosphorus]
    links: { RG-5: 'Préparation, emploi, manipulation du phosphore' }
  - name: phosphore blanc
    cas: { 12185-10-3: clp }
    synonyms: [phosphore jaune, tétraphosphore, white phosphorus]
    links: { RG-5: 'Préparation, emploi, manipulation du phosphore' }
  - name: sesquisulfure de phosphore
    cas: { 1314-85-8: clp }
    synonyms: [trisulfure de tétraphosphore, phosphorus sesquisulfide]
    links: { RG-5: sesquisulfure de phosphore }
