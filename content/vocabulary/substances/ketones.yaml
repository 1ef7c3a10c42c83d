families: [solvents]
classes:
  - id: ketones
    label: cétones
    links: { RG-84: cétones, RA-48: cétones }
entries:
  - name: acétone
    cas: { 67-64-1: labour_code }
    synonyms: [propanone]
    classes: [ketones]
