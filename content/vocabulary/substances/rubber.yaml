families: [plastics-resins, allergens]
classes:
  - id: ippd-derivatives
    label: IPPD et ses dérivés
    links: { RG-65: N-isopropyl N'-phénylparaphénylène-diamine et ses dérivés }
  - id: rubber-dithiocarbamates
    label: dithiocarbamates
    links: { RG-65: Dithiocarbamates }
  - id: thioureas
    label: dérivés de la thiourée
    links: { RG-65: Dérivés de la thiourée }
entries:
  - name: latex
    synonyms:
      [latex naturel, caoutchouc naturel, protéines du latex, gants en latex, hévéa, natural rubber]
    classes: [skin-sensitisers, respiratory-sensitisers]
    links: { RG-95: protéines du latex (ou caoutchouc naturel) }
  - name: additifs du caoutchouc
    synonyms: [accélérateurs de vulcanisation, gants en caoutchouc, gants nitrile]
    classes: [skin-sensitisers]
    links: { RG-65: [Mercapto-benzothiazole, Sulfure de tétraméthyl-thiurame, Dithiocarbamates] }
  - name: thiurames
    synonyms: [thiurams, thiuram mix]
    classes: [skin-sensitisers]
    links: { RG-65: Sulfure de tétraméthyl-thiurame }
  - name: mercaptobenzothiazole
    cas: { 149-30-4: clp }
    synonyms: [2-mercaptobenzothiazole, MBT, benzothiazole-2-thiol]
    classes: [skin-sensitisers]
    links: { RG-65: Mercapto-benzothiazole }
  - name: monosulfure de tétraméthylthiurame
    cas: { 97-74-5: clp }
    synonyms: [tetramethylthiuram monosulphide, sulfure de tétraméthylthiurame, TMTM]
    classes: [skin-sensitisers]
    links: { RG-65: Sulfure de tétraméthyl-thiurame }
  - name: disulfure de tétraéthylthiurame
    cas: { 97-77-8: clp }
    synonyms: [disulfiram, TETD]
    classes: [skin-sensitisers]
  - name: disulfure de dipentaméthylènethiurame
    cas: { 94-37-1: clp }
    classes: [skin-sensitisers]
  - name: disulfure de benzothiazyle
    cas: { 120-78-5: clp }
    synonyms: [MBTS]
    classes: [skin-sensitisers]
  - name: N-cyclohexylbenzothiazole-2-sulfénamide
    cas: { 95-33-0: clp }
    synonyms: [CBS]
    classes: [skin-sensitisers]
  - name: 2-(morpholinothio)benzothiazole
    cas: { 102-77-2: clp }
    synonyms: [MBS]
    classes: [skin-sensitisers]
  - name: N-isopropyl-N'-phényl-p-phénylènediamine
    cas: { 101-72-4: clp }
    synonyms: [IPPD, N-isopropyl-N'-phénylparaphénylènediamine]
    classes: [ippd-derivatives, aromatic-amines, skin-sensitisers]
  - name: N-(1,3-diméthylbutyl)-N'-phényl-p-phénylènediamine
    cas: { 793-24-8: pubchem }
    synonyms: ['6PPD']
    classes: [ippd-derivatives, aromatic-amines, skin-sensitisers]
  - name: N-cyclohexyl-N'-phényl-p-phénylènediamine
    cas: { 101-87-1: tsca }
    synonyms: [CPPD]
    classes: [ippd-derivatives, aromatic-amines, skin-sensitisers]
  - name: N,N'-diphényl-p-phénylènediamine
    cas: { 74-31-7: clp }
    synonyms: [DPPD]
    classes: [ippd-derivatives, aromatic-amines, skin-sensitisers]
  - name: diéthyldithiocarbamate de zinc
    cas: { 14324-55-1: clp }
    synonyms: [ZDEC, zinc bis(diethyldithiocarbamate)]
    classes: [rubber-dithiocarbamates, skin-sensitisers]
  - name: dibutyldithiocarbamate de zinc
    cas: { 136-23-2: clp }
    synonyms: [ZDBC, zinc bis(dibutyldithiocarbamate)]
    classes: [rubber-dithiocarbamates, skin-sensitisers]
  - name: thiourée
    cas: { 62-56-6: clp }
    synonyms: [thiourea, thiocarbamide]
    classes: [thioureas, skin-sensitisers]
  - name: éthylènethiourée
    cas: { 96-45-7: clp }
    synonyms: [ethylene thiourea, imidazolidine-2-thione, ETU]
    classes: [thioureas, skin-sensitisers]
  - name: diéthylthiourée
    cas: { 105-55-5: pubchem }
    synonyms: ["N,N'-diethylthiourea", DETU]
    classes: [thioureas, skin-sensitisers]
  - name: dibutylthiourée
    cas: { 109-46-6: tsca }
    synonyms: ["N,N'-dibutylthiourea", DBTU]
    classes: [thioureas, skin-sensitisers]
  - name: diphénylthiourée
    cas: { 102-08-9: tsca }
    synonyms: ["N,N'-diphenylthiourea", thiocarbanilide, DPTU]
    classes: [thioureas, skin-sensitisers]
  - name: diméthylthiourée
    cas: { 534-13-4: tsca }
    synonyms: ["N,N'-dimethylthiourea"]
    classes: [thioureas, skin-sensitisers]
