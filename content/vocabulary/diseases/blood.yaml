# Diseases of the blood and bone marrow, malignant or not.
classes:
  - id: leukaemias
    label: leucémies
    links:
      RG-4: Leucémies aiguës
      RG-6: Leucémies
      RG-99: Leucémie myéloïde chronique
      RA-19: Leucémies aiguës
      RA-20: Leucémies
      RA-59: leucémie lymphoïde chronique
  - id: other-blood-cancers
    label: hémopathies malignes
    links:
      RG-4: [Syndromes myélodysplasiques acquis, Syndromes myéloprolifératifs]
      RA-19: [Syndromes myélodysplasiques acquis, Syndrome myéloprolifératif]
      RA-59: [Lymphome malin non hodgkinien, Myélome multiple]
  - id: leukaemias-of-any-type
    label: 'leucémies, sans précision de type'
    links: { RG-6: Leucémies, RA-20: Leucémies }
  - id: non-hodgkin-lymphomas
    label: lymphome non hodgkinien
    links: { RA-59: Lymphome malin non hodgkinien }
  - id: myeloproliferative-neoplasms
    label: syndromes myéloprolifératifs
    links: { RG-4: Syndromes myéloprolifératifs, RA-19: Syndrome myéloprolifératif }
  - id: anaemias
    label: anémies
    links:
      RG-1: anémie
      RG-4: anémie
      RG-6: anémie
      RG-12: anémies
      RG-13: anémie
      RG-24: anémie
      RG-28: anémie
      RG-45: anémie
      RG-50: anémie
      RA-2: anémie
      RA-6: anémie
      RA-10: anémie
      RA-18: anémie
      RA-19: anémie
      RA-20: anémie
      RA-21: anémie
      RA-33: anémie
  - id: leukopenias
    label: baisse des globules blancs
    links:
      RG-4: leuconeutropénie
      RG-6: leucopénie
      RG-12: leucopénies
      RG-14: neutropénie franche
      RA-10: leucopénie
      RA-13bis: neutropénie franche
      RA-19: leuconeutropénie
      RA-20: leucopénie
      RA-21: [leucopénie, Lymphopénie]
  - id: thrombocytopenias
    label: baisse des plaquettes
    links:
      RG-4: thrombopénie
      RG-6: thrombopénie
      RG-52: thrombocytopénie
      RG-76: purpura thrombopénique
      RA-10: trombopénie
      RA-19: thrombopénie
      RA-20: thrombopénie
      RA-21: thrombopénie
  - id: haemolysis
    label: destruction des globules rouges
    links:
      RG-12: Anémies hémolythiques
      RG-15: hémolyse
      RG-21: Ictère avec hémolyse
      RG-45: anémie hémolytique
      RG-50: Anémie de type hémolytique
      RA-21: anémie hémolytique
      RA-33: anémie hémolytique

entries:
  - label: leucémie
    synonyms: [leukaemia, leukemia]
    classes: [leukaemias]
  - label: cancer du sang
    synonyms: [hémopathie maligne, cancer de la moelle osseuse, cancer hématologique, blood cancer]
    classes: [leukaemias, other-blood-cancers]
  - label: hémopathie
    synonyms: [trouble hématologique, blood disorder]
    classes: [leukaemias, other-blood-cancers, anaemias, leukopenias, thrombocytopenias]
    main:
      label: hémopathies provoquées par des agents chimiques
      tables: [RG-4, RG-99, RA-19, RA-59]
  - label: leucémie aiguë
    synonyms: [acute leukaemia, acute leukemia]
    classes: [leukaemias-of-any-type]
    links: { RG-4: Leucémies aiguës, RA-19: Leucémies aiguës }
  - label: leucémie aiguë myéloïde
    synonyms:
      [
        LMA,
        leucémie myéloïde aiguë,
        leucémie aiguë myéloblastique,
        AML,
        acute myeloid leukaemia,
        leucémie aiguë promyélocytaire,
      ]
    classes: [leukaemias-of-any-type]
    links: { RG-4: Leucémies aiguës myéloblastique, RA-19: Leucémies aiguës myéloblastiques }
  - label: LAM
    classes: [leukaemias-of-any-type]
    links: { RG-4: Leucémies aiguës myéloblastique, RA-19: Leucémies aiguës myéloblastiques }
  - label: leucémie aiguë lymphoblastique
    synonyms:
      [LAL, LLA, leucémie aiguë lymphoïde, leucémie lymphoïde aiguë, acute lymphoblastic leukaemia]
    classes: [leukaemias-of-any-type]
    links:
      RG-4: Leucémies aiguës myéloblastique et lymphoblastique
      RA-19: Leucémies aiguës myéloblastiques et lymphoblastiques
  - label: leucémie myéloïde chronique
    synonyms: [LMC, CML, chronic myeloid leukaemia]
    classes: [leukaemias-of-any-type, myeloproliferative-neoplasms]
    links: { RG-99: Leucémie myéloïde chronique }
    main:
      label: leucémie myéloïde chronique (LMC) expressément désignée
      tables: [RG-99]
  - label: leucémie lymphoïde chronique
    synonyms: [LLC, leucémie lymphocytaire chronique, CLL, chronic lymphocytic leukaemia]
    classes: [leukaemias-of-any-type]
    links: { RA-59: leucémie lymphoïde chronique }
    main:
      label: leucémie lymphoïde chronique (LLC) expressément désignée
      tables: [RA-59]
  - label: syndrome myélodysplasique
    synonyms: [SMD, myélodysplasie, myelodysplastic syndrome]
    links: { RG-4: Syndromes myélodysplasiques acquis, RA-19: Syndromes myélodysplasiques acquis }
  - label: syndrome myéloprolifératif
    synonyms: [SMP, néoplasie myéloproliférative, myeloproliferative neoplasm]
    links: { RG-4: Syndromes myéloprolifératifs, RA-19: Syndrome myéloprolifératif }
  - label: maladie de Vaquez
    synonyms: [Vaquez, polyglobulie de Vaquez, polyglobulie primitive, polycythaemia vera]
    classes: [myeloproliferative-neoplasms]
  - label: thrombocytémie essentielle
    synonyms: [essential thrombocythaemia]
    classes: [myeloproliferative-neoplasms]
  - label: myélofibrose primitive
    synonyms: [myélofibrose, primary myelofibrosis, splénomégalie myéloïde]
    classes: [myeloproliferative-neoplasms]
  - label: lymphome
    synonyms: [cancer des ganglions, cancer du système lymphatique, lymphoma, cancer de la lymphe]
    classes: [non-hodgkin-lymphomas]
  - label: lymphome non hodgkinien
    synonyms:
      [
        LNH,
        LMNH,
        lymphome malin non hodgkinien,
        non-Hodgkin lymphoma,
        lymphome de Burkitt,
        lymphome cutané,
        mycosis fongoïde,
      ]
    links: { RA-59: Lymphome malin non hodgkinien }
  - label: lymphome folliculaire
    synonyms: [follicular lymphoma]
    classes: [non-hodgkin-lymphomas]
  - label: lymphome diffus à grandes cellules B
    synonyms: [LDGCB, diffuse large B-cell lymphoma]
    classes: [non-hodgkin-lymphomas]
  - label: lymphome du manteau
    synonyms: [lymphome à cellules du manteau, mantle cell lymphoma]
    classes: [non-hodgkin-lymphomas]
  - label: lymphome de la zone marginale
    synonyms: [marginal zone lymphoma, lymphome du MALT]
    classes: [non-hodgkin-lymphomas]
  - label: maladie de Waldenström
    synonyms:
      [
        Waldenström,
        macroglobulinémie de Waldenström,
        lymphome lymphoplasmocytaire,
        Waldenström macroglobulinaemia,
      ]
    classes: [non-hodgkin-lymphomas]
  - label: myélome
    synonyms: [myélome multiple, maladie de Kahler, multiple myeloma]
    links: { RA-59: Myélome multiple }
  - label: aplasie médullaire
    synonyms:
      [
        hypoplasie médullaire,
        insuffisance médullaire,
        pancytopénie,
        bone marrow failure,
        aplastic anaemia,
      ]
    links:
      RG-4: Hypoplasies et aplasies médullaires
      RG-12: Aplasies ou hypoplasies médullaires
      RA-19: Hypoplasies et aplasies médullaires
      RA-21: Aplasie ou hypoplasie médullaire
  - label: anémie
    synonyms: [manque de globules rouges, baisse de l'hémoglobine, anaemia, anemia]
    links:
      RG-1: anémie
      RG-4: anémie
      RG-6: anémie
      RG-12: anémies
      RG-13: anémie
      RG-24: anémie
      RG-28: anémie
      RG-45: anémie
      RG-50: anémie
      RA-2: anémie
      RA-6: anémie
      RA-10: anémie
      RA-18: anémie
      RA-19: anémie
      RA-20: anémie
      RA-21: anémie
      RA-33: anémie
  - label: anémie hémolytique
    synonyms: [hémolyse, haemolytic anaemia, haemolysis]
    classes: [haemolysis]
  - label: leucopénie
    synonyms: [manque de globules blancs, baisse des globules blancs, leukopenia]
    classes: [leukopenias]
  - label: neutropénie
    synonyms: [leuconeutropénie, granulopénie, agranulocytose, neutropenia]
    links:
      RG-4: leuconeutropénie
      RG-6: leucopénie
      RG-12: neutropénies
      RG-14: neutropénie franche
      RA-10: leucopénie
      RA-13bis: neutropénie franche
      RA-19: leuconeutropénie
      RA-20: leucopénie
      RA-21: leucopénie
  - label: lymphopénie
    synonyms: [lymphocytopénie, lymphopenia]
    links: { RA-21: Lymphopénie }
  - label: thrombopénie
    synonyms: [thrombocytopénie, manque de plaquettes, thrombocytopenia]
    classes: [thrombocytopenias]
  - label: hémorragie
    synonyms: [syndrome hémorragique, saignement, haemorrhage, bleeding]
    links:
      RG-6: syndrome hémorragique
      RG-24: hémorragie
      RG-76: Fièvres hémorragiques
      RG-96: manifestations hémorragiques
      RA-6: hémorragie
      RA-20: syndrome hémorragique
  - label: troubles de la coagulation
    synonyms: [troubles de l'hémostase, coagulopathie, clotting disorder]
    links:
      RG-20: Troubles de l'hémostase
      RG-92: coagulopathie intravasculaire disséminée
      RA-55: coagulopathie intravasculaire disséminée
  - label: coagulation intravasculaire disséminée
    synonyms: [CIVD, disseminated intravascular coagulation]
    links:
      RG-92: coagulopathie intravasculaire disséminée
      RA-55: coagulopathie intravasculaire disséminée
  - label: purpura
    synonyms: [pétéchies]
    links: { RG-24: purpura, RG-45: purpura, RG-76: purpura, RA-6: purpura, RA-33: purpura }
  - label: méthémoglobinémie
    synonyms: [methaemoglobinaemia]
    links: { RG-13: 'cyanose, anémie, subictère', RG-15: méthémoglobinémie }
  - label: cyanose
    synonyms: [lèvres bleues, cyanosis]
    links: { RG-13: cyanose, RG-15: cyanose }
  - label: hémoglobinurie
    synonyms: [haemoglobinuria]
    links: { RG-15: Hémoglobinurie, RG-21: Hémoglobinurie }
  - label: cryoglobulinémie
    synonyms: [cryoglobulinaemia]
    links:
      RG-45: cryo-globulinémie mixte essentielle
      RA-33: cryo-globulinémie mixte essentielle
  - label: adénopathie
    synonyms: [ganglions gonflés, lymphadenopathy]
    links:
      RG-24: adénopathie
      RG-40: tuberculose ganglionnaire
      RA-6: adénopathie
      RA-16: tuberculose ganglionnaire
      RA-22: adénopathies médiastino-hilaires
  - label: splénomégalie
    synonyms: [grosse rate, splenomegaly]
    links:
      RG-24: formes hépato-spléniques subaiguës
      RG-52: splénomégalie
      RA-6: formes hépato-spléniques subaiguës
