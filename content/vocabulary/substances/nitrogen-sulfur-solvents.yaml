families: [solvents]
classes:
  - id: nitroalkanes
    label: dérivés nitrés des hydrocarbures aliphatiques
    links:
      RG-84: dérivés nitrés des hydrocarbures aliphatiques
      RA-48: dérivés nitrés des hydrocarbures aliphatiques
  - id: lactam-solvents
    label: solvants proches des cétones, non nommés par le tableau
    links:
      RG-84: solvants organiques liquides à usage professionnel
      RA-48: solvants organiques liquides à usage professionnel
entries:
  - name: nitrométhane
    cas: { 75-52-5: clp }
    classes: [nitroalkanes]
  - name: nitroéthane
    cas: { 79-24-3: clp }
    classes: [nitroalkanes]
  - name: 1-nitropropane
    cas: { 108-03-2: clp }
    classes: [nitroalkanes]
  - name: 2-nitropropane
    cas: { 79-46-9: labour_code }
    classes: [nitroalkanes]
  - name: diméthylformamide
    cas: { 68-12-2: labour_code }
    synonyms: ['N,N-diméthylformamide', DMF]
    links: { RG-84: diméthylformamide, RA-48: diméthylformamide }
  - name: diméthylacétamide
    cas: { 127-19-5: labour_code }
    synonyms: ['N,N-diméthylacétamide', DMAC]
    links: { RG-84: dimétylacétamine, RA-48: diméthylacétamide }
  - name: N-méthyl-2-pyrrolidone
    cas: { 872-50-4: clp }
    synonyms: [NMP, N-méthylpyrrolidone, 1-méthyl-2-pyrrolidone]
    classes: [lactam-solvents]
  - name: N-éthyl-2-pyrrolidone
    cas: { 2687-91-4: clp }
    synonyms: [N-éthylpyrrolidone, 1-éthylpyrrolidin-2-one]
    classes: [lactam-solvents]
  - name: acétonitrile
    cas: { 75-05-8: labour_code }
    synonyms: [cyanométhane, cyanure de méthyle]
    links: { RG-84: acétonitrile, RA-48: acétonitrile }
  - name: propionitrile
    cas: { 107-12-0: canada }
    synonyms: [propanenitrile]
    links: { RG-84: propionitrile, RA-48: propionitrile }
  - name: pyridine
    cas: { 110-86-1: clp }
    links: { RG-84: pyridine, RA-48: pyridine }
  - name: diméthylsulfoxyde
    cas: { 67-68-5: sandre }
    synonyms: [DMSO, dimethyl sulfoxide, sulfoxyde de diméthyle]
    links: { RG-84: diméthylsulfoxyde, RA-48: diméthylsulfoxyde }
  - name: diméthylsulfone
    cas: { 67-71-0: tsca }
    synonyms: [méthylsulfonylméthane]
    links: { RG-84: diméthylsulfone }
