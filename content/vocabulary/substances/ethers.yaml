families: [solvents]
classes:
  - id: ether-solvents
    label: éthers aliphatiques et cycliques
    links: { RG-84: éthers aliphatiques et cycliques, RA-48: éthers aliphatiques et cycliques }
entries:
  - name: éther diéthylique
    cas: { 60-29-7: labour_code }
    synonyms: [éther, oxyde de diéthyle, éther éthylique, diethyl ether]
    classes: [ether-solvents]
  - name: éther diisopropylique
    cas: { 108-20-3: clp }
    synonyms: [oxyde de diisopropyle, diisopropyl ether, DIPE]
    classes: [ether-solvents]
  - name: éther dibutylique
    cas: { 142-96-1: clp }
    synonyms: [oxyde de dibutyle, dibutyl ether]
    classes: [ether-solvents]
  - name: méthyl tert-butyl éther
    cas: { 1634-04-4: clp }
    synonyms: [MTBE, oxyde de tert-butyle et de méthyle, tert-butyl methyl ether]
    classes: [ether-solvents]
  - name: éthyl tert-butyl éther
    cas: { 637-92-3: sandre }
    synonyms: [ETBE, 2-éthoxy-2-méthylpropane]
    classes: [ether-solvents]
  - name: tert-amyl méthyl éther
    cas: { 994-05-8: clp }
    synonyms: [TAME, 2-méthoxy-2-méthylbutane]
    classes: [ether-solvents]
  - name: tétrahydrofurane
    cas: { 109-99-9: labour_code }
    synonyms: [THF, tétrahydrofuranne, tetrahydrofuran]
    links: { RG-84: tétrahydrofurane, RA-48: tétrahydrofurane }
  - name: 2-méthyltétrahydrofurane
    cas: { 96-47-9: pubchem }
    synonyms: [2-methyltetrahydrofuran, MeTHF]
    classes: [ether-solvents]
  - name: 1,4-dioxane
    cas: { 123-91-1: labour_code }
    synonyms: [dioxane, dioxanne]
    classes: [ether-solvents]
  - name: 1,3-dioxolane
    cas: { 646-06-0: clp }
    synonyms: [dioxolane]
    classes: [ether-solvents]
  - name: méthylal
    cas: { 109-87-5: pubchem }
    synonyms: [diméthoxyméthane]
    classes: [ether-solvents]
  - name: oxyde de propylène
    cas: { 75-56-9: clp }
    synonyms: ['1,2-époxypropane', propylene oxide]
    classes: [ether-solvents]
