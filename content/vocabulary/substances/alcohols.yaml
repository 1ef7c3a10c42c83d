families: [solvents]
classes:
  - id: alcohols
    label: alcools
    links: { RG-84: alcools, RA-48: alcools }
entries:
  - name: éthanol
    cas: { 64-17-5: clp }
    synonyms: [alcool éthylique]
    classes: [alcohols]
