families: [solvents]
classes:
  - id: ketones
    label: cétones
    links: { RG-84: cétones, RA-48: cétones }
entries:
  - name: cétones
    synonyms: [solvants cétoniques, ketones]
    classes: [ketones]
  - name: acétone
    cas: { 67-64-1: labour_code }
    synonyms: [propanone, propan-2-one, diméthylcétone, dimethyl ketone]
    classes: [ketones]
  - name: méthyléthylcétone
    cas: { 78-93-3: labour_code }
    synonyms: [butanone, 2-butanone, MEK, MEC, methyl ethyl ketone]
    classes: [ketones]
  - name: méthylisobutylcétone
    cas: { 108-10-1: clp }
    synonyms: [4-méthylpentan-2-one, MIBK, MIBC, methyl isobutyl ketone, 4-méthylpentane-2-one]
    classes: [ketones]
  - name: méthylbutylcétone
    cas: { 591-78-6: clp }
    synonyms: [hexan-2-one, 2-hexanone, MBK, methyl butyl ketone]
    classes: [ketones]
  - name: méthylamylcétone
    cas: { 110-43-0: clp }
    synonyms: [heptan-2-one, 2-heptanone, methyl amyl ketone]
    classes: [ketones]
  - name: méthylisoamylcétone
    cas: { 110-12-3: clp }
    synonyms: [5-méthylhexan-2-one, MIAK, methyl isoamyl ketone]
    classes: [ketones]
  - name: méthylpropylcétone
    cas: { 107-87-9: sandre }
    synonyms: [pentan-2-one, 2-pentanone, methyl propyl ketone]
    classes: [ketones]
  - name: méthylisopropylcétone
    cas: { 563-80-4: clp }
    synonyms: [3-méthylbutan-2-one, MIPK, methyl isopropyl ketone]
    classes: [ketones]
  - name: diéthylcétone
    cas: { 96-22-0: clp }
    synonyms: [pentan-3-one, diethyl ketone]
    classes: [ketones]
  - name: éthylbutylcétone
    cas: { 106-35-4: clp }
    synonyms: [heptan-3-one, ethyl butyl ketone]
    classes: [ketones]
  - name: dipropylcétone
    cas: { 123-19-3: clp }
    synonyms: [heptan-4-one]
    classes: [ketones]
  - name: 5-méthylheptan-3-one
    cas: { 541-85-5: clp }
    classes: [ketones]
  - name: diisobutylcétone
    cas: { 108-83-8: clp }
    synonyms: ['2,6-diméthylheptan-4-one', DIBK, diisobutyl ketone]
    classes: [ketones]
  - name: cyclohexanone
    cas: { 108-94-1: labour_code }
    classes: [ketones]
  - name: cyclopentanone
    cas: { 120-92-3: clp }
    classes: [ketones]
  - name: 2-méthylcyclohexanone
    cas: { 583-60-8: clp }
    classes: [ketones]
  - name: isophorone
    cas: { 78-59-1: clp }
    synonyms: ['3,5,5-triméthylcyclohex-2-énone']
    classes: [ketones]
  - name: oxyde de mésityle
    cas: { 141-79-7: clp }
    synonyms: [4-méthylpent-3-én-2-one, mesityl oxide]
    classes: [ketones]
  - name: diacétone-alcool
    cas: { 123-42-2: clp }
    synonyms: [4-hydroxy-4-méthylpentan-2-one, diacetone alcohol]
    classes: [ketones]
  - name: acétylacétone
    cas: { 123-54-6: clp }
    synonyms: ['pentane-2,4-dione']
    classes: [ketones]
  - name: acétophénone
    cas: { 98-86-2: clp }
    synonyms: [méthylphénylcétone]
    classes: [ketones]
