families: [pesticides]
entries:
  - name: chlorure de chlorméquat
    cas: { 999-81-5: ephy }
    synonyms: [chlorméquat, chlormequat chloride, Cycocel]
    classes: [quaternary-ammoniums, skin-sensitisers, pesticides]
  - name: mépiquat
    cas: { 15302-91-7: sandre, 24307-26-4: ephy }
    synonyms: [chlorure de mépiquat, mepiquat chloride]
    classes: [quaternary-ammoniums, skin-sensitisers, pesticides]
  - name: acide 1-naphtylacétique
    cas: { 86-87-3: sandre }
    synonyms: [1-naphthylacetic acid]
    classes: [pesticides]
  - name: 1-naphtylacétamide
    cas: { 86-86-2: ephy }
    synonyms: [1-naphthylacetamide]
    classes: [pesticides]
  - name: acide indolylbutyrique
    cas: { 133-32-4: sandre }
    synonyms: [indolylbutyric acid]
    classes: [pesticides]
  - name: acide gibbérellique
    cas: { 77-06-5: c3po }
    synonyms: [gibberellic acid]
    classes: [pesticides]
  - name: gibbérellines
    cas: { 8030-53-3: c3po }
    synonyms: [gibberellins]
    classes: [pesticides]
  - name: 4-CPA
    cas: { 122-88-3: sandre }
    synonyms: [acide 4-chlorophénoxyacétique]
    classes: [pesticides]
  - name: 6-benzyladénine
    cas: { 1214-39-7: sandre }
    classes: [pesticides]
  - name: 1-méthylcyclopropène
    cas: { 3100-04-7: sandre }
    synonyms: [1-MCP]
    classes: [pesticides]
  - name: ancymidole
    cas: { 12771-68-5: sandre }
    synonyms: [ancymidol]
    classes: [pesticides]
  - name: chlorflurénol-méthyl
    cas: { 2536-31-4: tsca }
    classes: [pesticides]
  - name: chlorprophame
    cas: { 101-21-3: sandre }
    synonyms: [chlorpropham, CIPC]
    classes: [pesticides]
  - name: clofencet
    cas: { 82697-71-0: ephy }
    classes: [pesticides]
  - name: cyanamide
    cas: { 420-04-2: sandre }
    synonyms: [cyanamide d'hydrogène, Dormex]
    classes: [pesticides, skin-sensitisers]
  - name: cyanamide calcique
    cas: { 156-62-7: sandre }
    synonyms: [calcium cyanamide]
    classes: [pesticides]
  - name: cyclanilide
    cas: { 113136-77-9: sandre }
    classes: [pesticides]
  - name: daminozide
    cas: { 1596-84-5: sandre }
    classes: [pesticides]
  - name: diméthipin
    cas: { 55290-64-7: sandre }
    classes: [pesticides]
  - name: étacélasil
    cas: { 37894-46-5: clp }
    classes: [pesticides]
  - name: éthéphon
    cas: { 16672-87-0: sandre }
    synonyms: [Ethrel]
    classes: [pesticides]
  - name: flumétraline
    cas: { 62924-70-3: sandre }
    synonyms: [flumetralin]
    classes: [pesticides, skin-sensitisers]
  - name: flurprimidol
    cas: { 56425-91-3: sandre }
    classes: [pesticides]
  - name: forchlorfénuron
    cas: { 68157-60-8: sandre }
    classes: [pesticides]
  - name: hydrazide maléique
    cas: { 123-33-1: sandre, 51542-52-0: c3po }
    synonyms: [maleic hydrazide]
    classes: [pesticides]
  - name: imazaquine
    cas: { 81335-37-7: sandre }
    synonyms: [imazaquin]
    classes: [pesticides]
  - name: méfluidide
    cas: { 53780-34-0: sandre, 53780-36-2: c3po }
    classes: [pesticides]
  - name: paclobutrazol
    cas: { 76738-62-0: sandre }
    classes: [pesticides]
  - name: prohexadione-calcium
    cas: { 127277-53-6: sandre }
    classes: [pesticides]
  - name: sintofène
    cas: { 130561-48-7: sandre }
    synonyms: [sintofen]
    classes: [pesticides]
  - name: thidiazuron
    cas: { 51707-55-2: sandre }
    classes: [pesticides]
  - name: triapenthénol
    cas: { 76608-49-6: ephy, 76608-88-3: sandre }
    classes: [pesticides]
  - name: trinexapac
    cas: { 104273-73-6: sandre }
    classes: [pesticides]
  - name: trinexapac-éthyl
    cas: { 95266-40-3: sandre }
    synonyms: [Moddus]
    classes: [pesticides, skin-sensitisers]
  - name: uniconazole
    cas: { 83657-22-1: sandre }
    classes: [pesticides]
