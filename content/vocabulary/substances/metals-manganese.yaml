families: [metals]
entries:
  - name: dioxyde de manganèse
    cas: { 1313-13-9: clp }
    synonyms: [bioxyde de manganèse, oxyde de manganèse IV, pyrolusite, MnO2, manganese dioxide]
    links: { RG-39: bioxyde de manganèse }
  - name: scories Thomas
    synonyms: [scories de déphosphoration, Thomas slag]
    links: { RG-39: scories Thomas renfermant du bioxyde de manganèse }
