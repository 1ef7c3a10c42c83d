# Diseases of the airways, lungs and pleura, other than cancers.
classes:
  - id: asthma
    label: maladie asthmatique
    links:
      RG-10bis: asthme
      RG-15bis: asthme
      RG-37bis: asthme
      RG-41: asthme
      RG-43: asthme
      RG-47: asthme
      RG-49bis: asthme
      RG-50: asthme
      RG-62: asthme
      RG-63: asthme
      RG-66: asthme
      RG-70: asthme
      RG-74: asthme
      RG-82: asthme
      RG-95: asthme
      RA-28: asthme
      RA-36: respiratoire (cf tableau 45 A, B, C)
      RA-43: asthme
      RA-45: asthme
  - id: allergic-rhinitis
    label: rhinite récidivante
    links:
      RG-10bis: rhinite
      RG-15bis: rhinite
      RG-37bis: rhinite
      RG-41: rhinite
      RG-43: rhinite
      RG-47: rhinite
      RG-49bis: rhinite
      RG-50: rhinite
      RG-62: rhinite
      RG-63: rhinite
      RG-66: rhinite
      RG-70: rhinite
      RG-74: rhinite
      RG-82: rhinite
      RG-95: rhinite
      RA-28: rhinite
      RA-36: 'respiratoire (cf tableau 45 A, B, C)'
      RA-43: rhinite
      RA-45: rhinite
  - id: irritant-rhinitis
    label: rhinite d'irritation
    links: { RG-20: rhinite, RA-10: rhinite irritative, RA-36: rhinite }
  - id: copd
    label: bronchopneumopathie chronique obstructive
    links:
      RG-90: bronchopneumopathie chronique obstructive
      RG-91: broncho-pneumopathie chronique obstructive
      RG-94: broncho-pneumopathie chronique obstructive
      RA-10: bronchopneumopathie chronique obstructive
      RA-54: broncho-pneumopathie chronique obstructive
  - id: hypersensitivity-pneumonitis
    label: pneumopathies de mécanisme allergique
    links:
      RG-47: ['Syndrome respiratoire avec dyspnée, toux, expectoration', Fibrose pulmonaire]
      RG-62:
        [
          Pneumopathie interstitielle aiguë ou subaiguë d'hypersensibilité,
          Pneumopathie d'hypersensibilité chronique,
        ]
      RG-66bis: [Bronchoalvéolite aiguë ou subaiguë, Fibrose pulmonaire]
      RA-36: 'respiratoire (cf tableau 45 A, B, C)'
      RA-43: [Pneumopathie interstitielle aiguë ou subaiguë, Pneumopathie chronique]
      RA-45: [Pneumopathie interstitielle aiguë ou subaiguë, Pneumopathie chronique]
  - id: pneumoconioses
    label: maladies pulmonaires dues aux poussières
    links:
      RG-25: [pneumoconiose, pneumoconioses]
      RG-30: Asbestose
      RG-33: Fibrose pulmonaire diffuse
      RG-44: Sidérose
      RG-70bis: Fibrose pulmonaire diffuse
      RG-73: Stibiose
      RA-22: pneumoconiose
      RA-47: Asbestose
  - id: pulmonary-fibrosis
    label: fibroses du poumon
    links:
      RG-25: Fibrose interstitielle pulmonaire diffuse
      RG-30: fibrose pulmonaire
      RG-33: fibrose pulmonaire
      RG-47: fibrose pulmonaire
      RG-66bis: fibrose pulmonaire
      RG-70bis: fibrose pulmonaire
      RA-47: fibrose pulmonaire
  - id: lung-infections
    label: infections du poumon
    links:
      RG-18: Charbon pulmonaire
      RG-24: 'bronchite, pneumopathie'
      RG-40: [tuberculose pulmonaire, Pneumopathies chroniques]
      RG-68: pulmonaire ou typhoïde
      RG-76: [pneumonie, pneumopathie spécifique]
      RG-87: Pneumopathie aiguë
      RG-92: Pneumonie
      RG-100: Affections respiratoires aiguës causées par une infection au SARS-CoV2
      RA-4: Charbon pulmonaire
      RA-6: 'bronchite, pneumopathie'
      RA-7: pulmonaire ou typhoïde
      RA-52: Pneumopathie aiguë
      RA-55: Pneumonie
      RA-60: Affections respiratoires aiguës causées par une infection au SARS-CoV2
  - id: acute-chemical-lung-injury
    label: atteintes pulmonaires toxiques aiguës
    links:
      RG-32: Bronchopneumopathies aiguës
      RG-33: Bronchopneumopathie aiguë
      RG-61: Broncho-pneumopathie aiguë
      RA-42: Broncho-pneumopathie aiguë
  - id: pulmonary-oedema
    label: œdème du poumon
    links:
      RG-14: œdème pulmonaire
      RG-32: œdème aigu du poumon
      RG-34: œdème broncho-alvéolaire
      RG-75: œdème pulmonaire
      RA-11: œdème broncho-alvéolaire
      RA-13: œdème pulmonaire
  - id: oil-pneumonia
    label: pneumopathie liée aux huiles minérales
    links:
      RG-36: granulome pulmonaire confirmé médicalement ou à une pneumopathie
      RA-25: granulome pulmonaire confirmé médicalement ou à une pneumopathie
  - id: airway-irritation
    label: irritation des voies aériennes
    links:
      RG-14: irritation des voies aériennes supérieures
      RG-32: Manifestations irritatives des voies aériennes supérieures
      RG-70bis: Syndrome respiratoire irritatif
      RG-75: Affections des voies aériennes
      RA-10: 'pharyngite, laryngite'
      RA-13: irritation des voies aériennes supérieures
  - id: benign-pleural-disease
    label: atteintes de la plèvre
    links:
      RG-30:
        [
          plaques calcifiées ou non péricardiques ou pleurales,
          pleurésie exsudative,
          épaississement de la plèvre viscérale,
        ]
      RA-47:
        [plaques calcifiées ou non, pleurésie exsudative, épaississement de la plèvre viscérale]

entries:
  - label: asthme
    synonyms: [crise d'asthme, asthmatique]
    classes: [asthma]
    main:
      label: asthme et rhinite de mécanisme allergique
      tables: [RG-66, RA-45]
  - label: asthma
    classes: [asthma]
    main:
      label: asthma and rhinitis of allergic origin
      tables: [RG-66, RA-45]
  - label: asthme allergique
    synonyms: [allergic asthma]
    classes: [asthma]
    main:
      label: asthme allergique récidivant ou confirmé par test
      tables: [RG-66, RA-45]
  - label: dyspnée asthmatiforme
    synonyms:
      [
        bronchospasme,
        respiration sifflante,
        hyperréactivité bronchique,
        wheezing,
        sifflements respiratoires,
      ]
    classes: [asthma]
    links:
      RG-34: dyspnée asthmatiforme
      RA-11: dyspnée asthmatiforme
  - label: rhinite
    synonyms: [nez qui coule, nez bouché, éternuements, rhinorrhée, nez qui pique]
    classes: [allergic-rhinitis, irritant-rhinitis]
    main:
      label: rhinite et asthme de mécanisme allergique
      tables: [RG-66, RA-45]
  - label: rhinitis
    classes: [allergic-rhinitis, irritant-rhinitis]
    main:
      label: rhinitis and asthma of allergic origin
      tables: [RG-66, RA-45]
  - label: rhinite allergique
    synonyms:
      [
        rhume allergique,
        allergie nasale,
        coryza spasmodique,
        rhino-conjonctivite,
        allergic rhinitis,
      ]
    classes: [allergic-rhinitis]
    main:
      label: rhinite allergique récidivante ou confirmée par test
      tables: [RG-66, RA-45]
  - label: rhinite irritative
    synonyms: [irritation du nez, irritant rhinitis]
    classes: [irritant-rhinitis]
    links:
      RG-14: irritation des voies aériennes supérieures
      RG-32: Manifestations irritatives des voies aériennes supérieures
      RA-13: irritation des voies aériennes supérieures
  - label: BPCO
    synonyms:
      [
        bronchopneumopathie chronique obstructive,
        bronchopathie chronique obstructive,
        MPOC,
        COPD,
        chronic obstructive pulmonary disease,
      ]
    classes: [copd]
  - label: bronchite chronique
    synonyms: [bronchite chronique obstructive, chronic bronchitis]
    classes: [copd]
  - label: bronchite
    synonyms: [inflammation des bronches, bronchitis]
    classes: [copd]
    links:
      RG-24: bronchite
      RG-62: Syndrome bronchique récidivant
      RA-6: bronchite
      RA-43: Syndrome bronchique récidivant
  - label: syndrome bronchique
    synonyms: [bronchial syndrome]
    links: { RG-62: Syndrome bronchique récidivant, RA-43: Syndrome bronchique récidivant }
  - label: emphysème
    synonyms: [emphysème pulmonaire, emphysema]
    classes: [copd]
    links: { RG-44: emphysème, RG-44bis: emphysème }
    main:
      label: emphysème expressément désigné
      tables: [RG-44, RG-44bis]
  - label: byssinose
    synonyms: [syndrome du lundi, syndrome respiratoire obstructif aigu, byssinosis]
    links:
      RG-90: byssinose et affections apparentées
      RA-54: byssinose et affections apparentées
  - label: pneumopathie d'hypersensibilité
    synonyms:
      [PHS, pneumopathie allergique, pneumopathie immuno-allergique, hypersensitivity pneumonitis]
    classes: [hypersensitivity-pneumonitis]
    main:
      label: pneumopathie d'hypersensibilité (PHS) aux particules organiques
      tables: [RG-66bis, RA-45]
  - label: alvéolite allergique extrinsèque
    synonyms: [alvéolite allergique, AAE, extrinsic allergic alveolitis]
    classes: [hypersensitivity-pneumonitis]
    main:
      label: alvéolite allergique extrinsèque (AAE) aux particules organiques
      tables: [RG-66bis, RA-45]
  - label: alvéolite
    synonyms: [broncho-alvéolite, alveolitis]
    classes: [hypersensitivity-pneumonitis]
    links: { RG-70bis: Broncho-alvéolite aiguë ou subaiguë }
  - label: poumon de fermier
    synonyms: [maladie du poumon de fermier, farmer's lung]
    links:
      RG-66bis: Pneumopathies d'hypersensibilité
      RA-45: manipulation de foin moisi ou de particules végétales moisies
  - label: poumon des éleveurs d'oiseaux
    synonyms: [poumon d'oiseleur, bird fancier's lung]
    links: { RG-66bis: poussières d'origine aviaire, RA-45: poussières d'origine aviaire }
  - label: bagassose
    synonyms: [bagassosis]
    links: { RG-66bis: bagasse de la canne à sucre, RA-45: particules végétales moisies }
  - label: subérose
    synonyms: [suberosis]
    links: { RG-66bis: 'malt, paprika, liège', RA-45: particules végétales moisies }
  - label: poumon des humidificateurs
    synonyms: [maladie des climatiseurs, humidifier lung]
    links: { RG-66bis: climatisée ou humidifiée par dispositif central }
  - label: pneumoconiose
    synonyms: [pneumoconiosis]
    classes: [pneumoconioses]
    main:
      label: pneumoconioses expressément désignées
      tables: [RG-25, RA-22]
  - label: silicose
    synonyms: [silicotique, silicosis]
    links:
      RG-25: [Silicose aiguë, 'Silicose chronique : pneumoconiose']
      RA-22: [Silicose aiguë, 'Silicose chronique : pneumoconiose']
  - label: silicose aiguë
    synonyms: [silicoprotéinose, acute silicosis]
    links: { RG-25: Silicose aiguë, RA-22: Silicose aiguë }
  - label: silicose chronique
    synonyms: [silicose nodulaire, chronic silicosis]
    links:
      RG-25: 'Silicose chronique : pneumoconiose'
      RA-22: 'Silicose chronique : pneumoconiose'
  - label: silico-tuberculose
    synonyms: [silicotuberculosis]
    links:
      RG-25: tuberculose et autre mycobactériose
      RA-22: tuberculose et autre mycobactériose
  - label: anthracose
    synonyms:
      [
        pneumoconiose du houilleur,
        anthraco-silicose,
        black lung,
        coal workers' pneumoconiosis,
        poumon noir,
      ]
    links: { RG-25: Affections dues à l'inhalation de poussières de houille }
  - label: schistose
    synonyms: [slate pneumoconiosis]
    links:
      RG-25: poudre d'ardoise (schiste en poudre)
      RA-22: poussières de silice cristalline
  - label: kaolinose
    synonyms: [kaolinosis]
    links: { RG-25: kaolinose, RA-22: kaolinose }
  - label: talcose
    synonyms: [talcosis]
    links: { RG-25: talcose, RA-22: talcose }
  - label: graphitose
    synonyms: [graphitosis]
    links: { RG-25: graphitose, RA-22: graphitose }
  - label: syndrome de Caplan-Colinet
    synonyms: [syndrome de Caplan, pneumoconiose rhumatoïde, Caplan syndrome]
    links: { RG-25: syndrome de Caplan-Collinet, RA-22: Syndrome de Caplan-Colinet }
  - label: asbestose
    synonyms: [amiantose, asbestosis]
    links: { RG-30: Asbestose, RA-47: Asbestose }
  - label: sidérose
    synonyms: [sidérose pulmonaire, siderosis]
    links: { RG-44: Sidérose }
  - label: stibiose
    synonyms: [antimoniose, antimony pneumoconiosis]
    links: { RG-73: Stibiose }
  - label: bérylliose
    synonyms: [berylliosis, chronic beryllium disease]
    links: { RG-33: [Bronchopneumopathie aiguë ou subaiguë diffuse, Fibrose pulmonaire diffuse] }
  - label: pneumopathie des métaux durs
    synonyms: [pneumopathie interstitielle à cellules géantes, hard metal lung disease]
    links: { RG-70bis: [Broncho-alvéolite aiguë ou subaiguë, Fibrose pulmonaire diffuse] }
  - label: fibrose pulmonaire
    synonyms: [fibrose du poumon, fibrose interstitielle, pulmonary fibrosis]
    classes: [pulmonary-fibrosis]
    links:
      RG-25: ['Silicose chronique : pneumoconiose', Fibrose interstitielle pulmonaire diffuse]
      RG-62: Pneumopathie d'hypersensibilité chronique
      RA-22: 'Silicose chronique : pneumoconiose'
      RA-36: 'respiratoire (cf tableau 45 A, B, C)'
      RA-43: Pneumopathie chronique
      RA-45: Pneumopathie chronique
  - label: fibrose pulmonaire idiopathique
    synonyms: [FPI, idiopathic pulmonary fibrosis]
    links:
      RG-25: "Fibrose interstitielle pulmonaire diffuse non régressive, d'apparence primitive"
  - label: pneumopathie interstitielle
    synonyms:
      [
        pneumopathie interstitielle diffuse,
        PID,
        pneumopathie infiltrante diffuse,
        syndrome interstitiel,
        interstitial lung disease,
      ]
    classes: [hypersensitivity-pneumonitis, pneumoconioses]
    links: { RG-25: [Fibrose interstitielle pulmonaire diffuse, pneumoconiose, pneumoconioses] }
  - label: pneumopathie
    synonyms: [pneumonitis]
    classes:
      [
        hypersensitivity-pneumonitis,
        pneumoconioses,
        lung-infections,
        acute-chemical-lung-injury,
        oil-pneumonia,
      ]
  - label: pneumonie
    synonyms: [pneumopathie infectieuse, pneumonia]
    classes: [lung-infections]
    main:
      label: pneumonies expressément désignées
      tables: [RG-76, RG-92, RA-55]
  - label: infection pulmonaire
    synonyms: [infection respiratoire, infection du poumon, lung infection]
    classes: [lung-infections]
    links:
      RG-25: surinfection ou suppuration bactérienne bronchopulmonaire
      RG-70bis: infection pulmonaire
      RA-22: surinfection ou suppuration bactérienne bronchopulmonaire
  - label: broncho-pneumonie
    synonyms: [bronchopneumonia]
    links: { RG-76: broncho-pneumonie }
  - label: bronchopneumopathie aiguë
    synonyms: [pneumopathie chimique, pneumopathie toxique, chemical pneumonitis]
    classes: [acute-chemical-lung-injury]
  - label: pneumopathie huileuse
    synonyms:
      [pneumopathie lipidique, granulome pulmonaire, paraffinome pulmonaire, lipoid pneumonia]
    classes: [oil-pneumonia]
  - label: œdème pulmonaire
    synonyms: [œdème aigu du poumon, œdème du poumon, OAP, pulmonary oedema, pulmonary edema]
    classes: [pulmonary-oedema]
  - label: insuffisance respiratoire
    synonyms: [déficit respiratoire, respiratory failure]
    links:
      RG-25: insuffisance respiratoire
      RG-30: insuffisance respiratoire
      RG-36: insuffisance respiratoire
      RG-66: insuffisance respiratoire
      RG-70: insuffisance respiratoire
      RG-82: Manifestations respiratoires chroniques
      RG-90: bronchopneumopathie chronique obstructive
      RG-91: déficit respiratoire chronique
      RG-94: déficit respiratoire chronique
      RA-25: insuffisance respiratoire
      RA-43: Complications (cf. tableau 45 D)
      RA-45: insuffisance respiratoire
      RA-54: broncho-pneumopathie chronique obstructive
  - label: insuffisance respiratoire chronique
    synonyms: [chronic respiratory failure]
    links:
      RG-25: insuffisance respiratoire chronique
      RG-36: Insuffisance respiratoire liée à un granulome pulmonaire
      RG-66: insuffisance respiratoire chronique
      RG-70: insuffisance respiratoire chronique
      RG-82: Manifestations respiratoires chroniques
      RG-90: bronchopneumopathie chronique obstructive
      RG-91: déficit respiratoire chronique
      RG-94: déficit respiratoire chronique
      RA-25: Insuffisance respiratoire liée à un granulome pulmonaire
      RA-43: Complications (cf. tableau 45 D)
      RA-45: insuffisance respiratoire chronique
      RA-54: broncho-pneumopathie chronique obstructive
  - label: insuffisance respiratoire aiguë
    synonyms: [détresse respiratoire, acute respiratory failure]
    links:
      RG-20: Dyspnée aiguë
      RG-30: insuffisance respiratoire aiguë
      RG-100: ayant nécessité une oxygénothérapie ou toute autre forme d'assistance ventilatoire
      RA-60: ayant nécessité une oxygénothérapie ou toute autre forme d'assistance ventilatoire
  - label: trouble ventilatoire obstructif
    synonyms: [TVO, syndrome obstructif, obstruction bronchique, airflow obstruction]
    classes: [copd]
    links:
      RG-44bis: altérations fonctionnelles de type obstructif
      RG-62: trouble ventilatoire restrictif ou obstructif
      RG-66: Insuffisance respiratoire chronique obstructive
      RG-70: Insuffisance respiratoire chronique obstructive
      RG-90: [Syndrome respiratoire obstructif aigu, bronchopneumopathie chronique obstructive]
      RA-54: [Syndrome respiratoire obstructif aigu, broncho-pneumopathie chronique obstructive]
  - label: essoufflement
    synonyms:
      [
        dyspnée,
        gêne respiratoire,
        difficulté à respirer,
        souffle court,
        shortness of breath,
        dyspnoea,
      ]
    classes: [asthma, copd]
    links:
      RG-14: gêne respiratoire
      RG-20: dyspnée
      RG-34: dyspnée
      RG-47: [dyspnée, asthme]
      RG-62: [dyspnée, asthme]
      RG-66bis: dyspnée
      RG-70: [dyspnée, asthme]
      RG-70bis: dyspnée
      RG-73: dyspnée
      RG-91: [dyspnée, broncho-pneumopathie chronique obstructive]
      RG-94: [dyspnée, broncho-pneumopathie chronique obstructive]
      RA-11: dyspnée
      RA-13: gêne respiratoire
      RA-28: [dyspnée, asthme]
      RA-43: [dyspnée, asthme]
      RA-45: [dyspnée, asthme]
  - label: toux
    synonyms: [toux chronique, cough]
    links:
      RG-47: toux
      RG-62: toux
      RG-66bis: toux
      RG-70bis: toux
      RG-73: toux
      RG-91: toux
      RG-94: toux
      RA-45: toux
  - label: expectoration
    synonyms: [crachats, hypersécrétion bronchique, sputum]
    links:
      RG-47: expectoration
      RG-66bis: expectoration
      RG-73: expectoration
      RG-91: hypersécrétion bronchique
      RG-94: hypersécrétion bronchique
  - label: oppression thoracique
    synonyms: [chest tightness]
    links: { RG-90: oppression thoracique, RA-54: Syndrome respiratoire obstructif aigu }
  - label: irritation des voies respiratoires
    synonyms: [irritation des voies aériennes, irritation respiratoire, airway irritation]
    classes: [airway-irritation, irritant-rhinitis]
  - label: pharyngite
    synonyms: [mal de gorge, irritation de la gorge, pharyngitis, sore throat]
    links:
      RG-14: irritation des voies aériennes supérieures
      RG-32: Manifestations irritatives des voies aériennes supérieures
      RA-10: pharyngite
      RA-13: irritation des voies aériennes supérieures
  - label: laryngite
    synonyms: [laryngitis]
    links:
      RG-14: irritation des voies aériennes supérieures
      RG-32: Manifestations irritatives des voies aériennes supérieures
      RA-10: laryngite
      RA-13: irritation des voies aériennes supérieures
  - label: perforation de la cloison nasale
    synonyms:
      [
        perforation nasale,
        perforation du septum nasal,
        perforation septale,
        nasal septum perforation,
      ]
    links:
      RG-20: perforation de la cloison nasale
      RG-67: perforations
      RG-78: perforations
      RA-10: perforation de la cloison nasale
  - label: ulcération nasale
    synonyms: [ulcération de la cloison nasale, ulcère du nez, lésion nasale, nasal ulcer]
    links:
      RG-10: Ulcérations nasales
      RG-20: ulcération ou perforation de la cloison nasale
      RG-67: Lésions nasales
      RG-78: Lésions nasales
      RA-10: ulcérations ou perforation de la cloison nasale
      RA-34: Ulcérations nasales
  - label: plaques pleurales
    synonyms:
      [
        plaques de la plèvre,
        calcifications pleurales,
        plaques fibro-hyalines,
        pleural plaques,
        plaques diaphragmatiques,
      ]
    links:
      RG-30: plaques calcifiées ou non péricardiques ou pleurales
      RA-47: plaques calcifiées ou non
  - label: plaques péricardiques
    synonyms: [pericardial plaques]
    links:
      RG-30: plaques calcifiées ou non péricardiques
      RA-47: plaques calcifiées ou non péricardiques
  - label: épaississement pleural
    synonyms:
      [
        épaississement de la plèvre,
        pachypleurite,
        fibrose pleurale,
        pleural thickening,
        épaississements pleuraux,
      ]
    links:
      RG-30: épaississement de la plèvre viscérale
      RA-47: épaississement de la plèvre viscérale
  - label: atélectasie par enroulement
    synonyms: [atélectasie ronde, rounded atelectasis]
    links: { RG-30: atélectasie par enroulement, RA-47: atélectasie }
  - label: pleurésie
    synonyms: [épanchement pleural, pleurisy, pleural effusion, liquide dans la plèvre]
    links:
      RG-24: pleurésie sérofibrineuse ou purulente
      RG-30: pleurésie exsudative
      RG-40: tuberculose pulmonaire ou pleurale
      RA-6: pleurésie sérofibrineuse ou purulente
      RA-47: pleurésie exsudative
  - label: lésions pleurales bénignes
    synonyms: [benign pleural disease]
    classes: [benign-pleural-disease]
  - label: pneumothorax
    synonyms: [décollement de la plèvre, collapsed lung]
    links:
      RG-25: pneumothorax spontané
      RG-33: pneumothorax spontané
      RA-22: pneumothorax spontané
  - label: aspergillose
    synonyms: [aspergillome, aspergillosis]
    links: { RG-25: aspergillose intracavitaire, RA-22: aspergillose intracavitaire }
  - label: nécrose cavitaire aseptique
    synonyms: [masse pseudotumorale, aseptic cavitary necrosis]
    links: { RG-25: nécrose cavitaire aseptique, RA-22: nécrose cavitaire aseptique }
  - label: suppuration bronchopulmonaire
    synonyms: [surinfection bronchique, bronchopulmonary suppuration]
    links:
      RG-25: surinfection ou suppuration bactérienne bronchopulmonaire
      RA-22: surinfection ou suppuration bactérienne bronchopulmonaire
