# Body parts and their usual complaints. Multi-word queries combine them with other terms.
entries:
  - label: épaule
    synonyms: [shoulder]
    links: { RG-29: atteinte articulaire intéressant l'épaule, RG-57: Épaule, RA-39: Épaule }
    main:
      label: 'épaule : affections liées aux gestes et postures'
      tables: [RG-57, RA-39]
  - label: coude
    synonyms: [mal au coude, douleur au coude, elbow]
    links: { RG-57: Coude, RG-69: arthrose du coude, RA-29: arthrose du coude, RA-39: Coude }
    main:
      label: 'coude : affections liées aux gestes et postures'
      tables: [RG-57, RA-39]
  - label: poignet
    synonyms: [mal au poignet, douleur au poignet, wrist]
    classes: [carpal-osteonecrosis]
    links: { RG-57: Poignet - Main et doigt, RA-39: Poignet - Main et doigt }
    main:
      label: 'poignet : affections liées aux gestes et postures'
      tables: [RG-57, RA-39]
  - label: main
    synonyms: [hand]
    links:
      RG-36: face dorsale des mains
      RG-52: Ostéolyse des phalanges unguéales des mains
      RG-57: Poignet - Main et doigt
      RG-69: [Troubles angioneurotiques de la main, Atteinte vasculaire cubito-palmaire]
      RA-25: face dorsale des mains
      RA-29: [Troubles angioneurotiques de la main, Atteinte vasculaire cubito-palmaire]
      RA-39: Poignet - Main et doigt
    main:
      label: 'main : affections liées aux gestes et postures'
      tables: [RG-57, RA-39]
  - label: mal aux mains
    synonyms: [douleur à la main, mal aux doigts, douleur aux doigts, sore hands]
    links:
      RG-57: Poignet - Main et doigt
      RG-69: [Troubles angioneurotiques de la main, Atteinte vasculaire cubito-palmaire]
      RA-29: [Troubles angioneurotiques de la main, Atteinte vasculaire cubito-palmaire]
      RA-39: Poignet - Main et doigt
  - label: doigt
    synonyms: [finger]
    links:
      RG-52: [Troubles angioneurotiques des doigts, Ostéolyse des phalanges unguéales]
      RG-57: Poignet - Main et doigt
      RG-69: [prédominant à l'index et au médius, manifestations ischémiques des doigts]
      RG-77: Atteinte des doigts
      RA-15: Périonyxis et onyxis des doigts
      RA-29: [prédominant à l'index et au médius, manifestations ischémiques des doigts]
      RA-39: Poignet - Main et doigt
    main:
      label: 'doigt : affections liées aux gestes et postures'
      tables: [RG-57, RA-39]
  - label: pouce
    synonyms: [mal au pouce, douleur au pouce, thumb]
    links: { RG-57: Poignet - Main et doigt, RA-39: Poignet - Main et doigt }
  - label: bras
    synonyms: [membre supérieur, mal au bras, douleur au bras, upper limb]
    links:
      RG-57: [Épaule, Coude, Poignet - Main et doigt]
      RG-69: arthrose du coude
      RA-29: arthrose du coude
      RA-39: [Épaule, Coude, Poignet - Main et doigt]
  - label: avant-bras
    synonyms: [forearm]
    links: { RG-57: [Coude, Poignet - Main et doigt], RA-39: [Coude, Poignet - Main et doigt] }
  - label: ongle
    synonyms: [unguéal, nail]
    classes: [nail-infections]
    links: { RA-10: bandes unguéales blanchâtres }
  - label: dos
    synonyms:
      [
        rachis,
        colonne vertébrale,
        vertèbres,
        rachis lombaire,
        lombaires,
        bas du dos,
        spine,
        lower back,
      ]
    classes: [lumbar-disc-herniation]
  - label: hanche
    synonyms: [hip]
    links: { RG-29: "atteinte articulaire intéressant l'épaule, la hanche" }
  - label: genou
    synonyms: [knee]
    classes: [meniscus-lesions]
    links: { RG-29: la hanche et le genou, RG-57: Genou, RA-39: Genou }
    main:
      label: 'genou : affections liées aux gestes et postures'
      tables: [RG-57, RG-79, RA-39, RA-53]
  - label: mal au genou
    synonyms: [douleur au genou, gonalgie, knee pain, genou gonflé, genou abîmé, genou usé]
    classes: [meniscus-lesions]
    links: { RG-57: Genou, RA-39: Genou }
  - label: jambe
    synonyms: [membre inférieur, lower limb]
    classes: [meniscus-lesions, lumbar-disc-herniation]
    links:
      RG-57: [Genou, Cheville et pied]
      RA-10: artérite des membres inférieurs
      RA-39: [Genou, Cheville et pied]
  - label: cheville
    synonyms: [mal à la cheville, douleur à la cheville, ankle]
    links: { RG-57: Cheville et pied, RA-39: Cheville et pied }
  - label: pied
    synonyms: [foot]
    links:
      RG-46: Mycoses des orteils
      RG-57: Cheville et pied
      RG-77: Atteinte des orteils
      RA-15: [Mycoses des orteils, Onyxis des orteils]
      RA-39: Cheville et pied
    main:
      label: 'pied et cheville : affections liées aux gestes et postures'
      tables: [RG-57, RA-39]
  - label: orteil
    synonyms: [toe]
    links:
      RG-46: Mycoses des orteils
      RG-52: Troubles angioneurotiques des doigts et des orteils
      RG-77: Atteinte des orteils
      RA-15: [Mycoses des orteils, Onyxis des orteils]
  - label: articulation
    synonyms: [articulaire, douleur articulaire, arthralgie, rhumatisme]
    classes: [arthritis, meniscus-lesions]
    links:
      RG-29: atteinte articulaire
      RG-57: Affections périarticulaires
      RG-69: Affections ostéo-articulaires
      RA-29: Affections ostéo-articulaires
      RA-39: Affections périarticulaires
    main:
      label: 'articulations : douleurs articulaires liées aux gestes, postures et vibrations'
      tables: [RG-57, RG-69, RG-79, RA-29, RA-39, RA-53]
  - label: os
    synonyms: [osseux, squelette, bone]
    classes: [carpal-osteonecrosis]
    links:
      RG-5: Ostéomalacie
      RG-6: [Radionécrose osseuse, Sarcome osseux]
      RG-24: ostéite
      RG-29: Ostéonécrose
      RG-32: ostéo-condensation diffuse
      RG-40: ostéo-arthrite
      RG-52: Ostéolyse des phalanges
      RG-61: Ostéomalacie
      RA-6: ostéite
      RA-16: ostéoarthrite
      RA-20: [Radio-nécrose osseuse, Sarcome osseux]
      RA-42: Ostéomalacie
  - label: poumon
    synonyms: [pulmonaire, atteinte pulmonaire, lung]
    classes:
      [
        lung-cancers,
        pneumoconioses,
        pulmonary-fibrosis,
        copd,
        asthma,
        hypersensitivity-pneumonitis,
        lung-infections,
        acute-chemical-lung-injury,
        pulmonary-oedema,
        oil-pneumonia,
      ]
    links:
      RG-44: [emphysème, Sidérose]
      RG-44bis: [emphysème, cancer bronchopulmonaire primitif]
    main:
      label: 'poumon : atteintes pulmonaires dues aux poussières et aux allergènes'
      tables: [RG-25, RG-30, RG-30bis, RG-66, RG-66bis, RA-22, RA-45, RA-47, RA-47bis]
  - label: voies respiratoires
    synonyms:
      [
        respiratoire,
        appareil respiratoire,
        maladie respiratoire,
        troubles respiratoires,
        problèmes respiratoires,
        respiratory disease,
      ]
    classes:
      [
        lung-cancers,
        pneumoconioses,
        copd,
        asthma,
        allergic-rhinitis,
        irritant-rhinitis,
        airway-irritation,
        hypersensitivity-pneumonitis,
        lung-infections,
        acute-chemical-lung-injury,
        pulmonary-oedema,
        oil-pneumonia,
      ]
  - label: bronches
    synonyms: [bronchique, bronchi]
    classes: [lung-cancers, copd, asthma, acute-chemical-lung-injury]
    links:
      RG-24: bronchite
      RG-34: dyspnée asthmatiforme
      RG-62: [Syndrome bronchique récidivant, asthme]
      RA-6: bronchite
      RA-11: dyspnée asthmatiforme
      RA-43: [Syndrome bronchique récidivant, asthme]
  - label: plèvre
    synonyms: [pleural, pleura]
    classes: [benign-pleural-disease, pleural-cancers]
    links:
      RG-24: pleurésie sérofibrineuse ou purulente
      RG-25: pneumothorax spontané
      RG-33: pneumothorax spontané
      RG-40: tuberculose pulmonaire ou pleurale
      RA-6: pleurésie sérofibrineuse ou purulente
      RA-22: pneumothorax spontané
    main:
      label: 'plèvre : lésions pleurales bénignes et tumeurs'
      tables: [RG-30, RA-47]
  - label: peau
    synonyms: [cutané, maladie de peau, problème de peau, lésion cutanée, skin, skin disease]
    classes:
      [
        eczema,
        irritant-dermatitis,
        other-dermatitis,
        contact-urticaria,
        skin-ulcers,
        skin-mycoses,
        skin-infections,
        skin-carcinomas,
        other-skin-diseases,
      ]
    main:
      label: 'peau : maladie de peau de mécanisme allergique'
      tables: [RG-65, RA-44]
  - label: cuir chevelu
    synonyms: [scalp]
    links: { RG-46: Mycoses du cuir chevelu, RA-15: Mycoses du cuir chevelu }
  - label: oreille
    synonyms: [auditif, auriculaire, ear]
    classes: [hearing-loss]
    links:
      RG-26: Troubles auriculaires
      RG-29: [Hypoacousie par lésion cochléaire irréversible, Otite moyenne]
      RG-76: otite compliquée
      RG-83: [Lésions de l'oreille interne, Otites moyennes]
      RA-23: Troubles auriculaires
    main:
      label: 'oreille : atteinte auditive provoquée par les bruits lésionnels'
      tables: [RG-42, RA-46]
  - label: yeux
    synonyms: [oculaire, ophtalmologique, eye]
    classes: [conjunctivitis, keratitis, visual-impairment, other-eye-diseases]
    main:
      label: 'yeux : tableau consacré aux affections oculaires'
      tables: [RG-23, RG-71, RG-71bis, RG-80, RG-93]
  - label: œil
    synonyms: [globe oculaire]
    classes: [conjunctivitis, keratitis, visual-impairment, other-eye-diseases]
    main:
      label: 'œil : tableau consacré aux affections oculaires'
      tables: [RG-23, RG-71, RG-71bis, RG-80, RG-93]
  - label: nez
    synonyms: [nasal, fosses nasales, nose]
    classes: [allergic-rhinitis, irritant-rhinitis, sinonasal-cancers]
    links:
      RG-10: Ulcérations nasales
      RG-20: [perforation de la cloison nasale, rhinite]
      RG-67: Lésions nasales
      RG-78: Lésions nasales
      RA-10: [perforation de la cloison nasale, rhinite irritative]
      RA-34: Ulcérations nasales
  - label: sinus
    synonyms: [sinus de la face, ethmoïde, paranasal sinuses]
    links: { RG-37ter: sinus de la face, RG-47: sinus de la face, RA-36: sinus de la face }
  - label: gorge
    synonyms: [throat]
    classes: [throat-cancers]
    links:
      RG-14: irritation des voies aériennes supérieures
      RG-32: Manifestations irritatives des voies aériennes supérieures
      RG-68: pharyngée
      RA-7: pharyngée
      RA-10: 'pharyngite, laryngite'
      RA-13: irritation des voies aériennes supérieures
  - label: larynx
    synonyms: [cordes vocales, voice box]
    links:
      RG-30ter: Cancer primitif du larynx
      RA-10: laryngite
      RA-47ter: Cancer primitif du larynx
  - label: bouche
    synonyms: [buccal, mouth]
    links:
      RG-2: stomatite
      RG-5: nécrose du maxillaire inférieur
      RG-20: stomatite
      RA-10: stomatite
      RA-12: stomatite
  - label: foie
    synonyms: [hépatique, hépatopathie, atteinte hépatique, liver]
    classes: [viral-hepatitis, toxic-hepatitis, other-infectious-hepatitis, liver-cancers]
    links:
      RG-52: [Syndrome d'hypertension portale, Angiosarcome]
      RA-10:
        [
          fibrose ou cirrhose hépatique,
          hépatite cytolytique,
          adénocarcinome hépatocellulaire,
          angiosarcome du foie,
        ]
  - label: intestin
    synonyms: [appareil digestif, estomac, ventre, digestive tract]
    classes: [digestive-disorders]
  - label: rein
    synonyms: [rénal, mal aux reins, kidney]
    classes: [kidney-diseases]
    links: { RG-101: Cancer primitif du rein }
  - label: vessie
    synonyms: [voies urinaires, vésical, bladder]
    classes: [urinary-tract-cancers]
  - label: prostate
    synonyms: [prostatique]
    links:
      RG-24: prostatite
      RG-102: Cancer de la prostate
      RA-6: prostatite
      RA-61: Cancer de la prostate
    main:
      label: 'prostate : cancer provoqué par les pesticides'
      tables: [RG-102, RA-61]
  - label: ovaire
    synonyms: [ovarien, ovary]
    links: { RG-30ter: Cancer primitif de l'ovaire, RA-47ter: Cancer primitif de l'ovaire }
  - label: sang
    synonyms: [sanguin, hématologique, maladie du sang, blood]
    classes: [leukaemias, other-blood-cancers, anaemias, leukopenias, thrombocytopenias, haemolysis]
    links:
      RG-20: Troubles de l'hémostase
      RG-45: [Hépatites virales transmises par le sang, anémie]
      RA-33: [Hépatites virales transmises par le sang, anémie]
    main:
      label: 'sang : maladies du sang et de la moelle osseuse'
      tables: [RG-4, RG-6, RG-99, RA-19, RA-20, RA-59]
  - label: moelle osseuse
    synonyms: [bone marrow]
    classes: [leukaemias, other-blood-cancers]
    links:
      RG-4:
        [
          Hypoplasies et aplasies médullaires,
          Leucémies aiguës,
          Syndromes myélodysplasiques acquis,
          Syndromes myéloprolifératifs,
        ]
      RG-12: Aplasies ou hypoplasies médullaires
      RA-19:
        [
          Hypoplasies et aplasies médullaires,
          Leucémies aiguës,
          Syndromes myélodysplasiques acquis,
          Syndrome myéloprolifératif,
        ]
      RA-21: Aplasie ou hypoplasie médullaire
  - label: cœur
    synonyms:
      [
        cardiaque,
        cardiopathie,
        cardiovasculaire,
        troubles cardiaques,
        problème cardiaque,
        heart,
        heart disease,
      ]
    classes: [ischaemic-heart-disease, arrhythmias]
    links:
      RG-14: 'atteinte hépatique, rénale et myocardique'
      RG-19: [péricardite, troubles de la conduction]
      RG-24: endocardite
      RG-25: insuffisance ventriculaire droite
      RG-30: insuffisance ventriculaire droite
      RG-33: insuffisance ventriculaire droite
      RG-53: endocardite
      RG-66bis: insuffisance ventriculaire droite
      RG-70bis: insuffisance ventriculaire droite
      RG-76: endocardite
      RG-88: complications endocarditiques
      RG-92: [Myocardite, endocardite]
      RA-5bis: [péricardite, troubles de la conduction]
      RA-6: endocardite
      RA-13: 'atteinte hépatique, rénale et myocardique'
      RA-22: insuffisance ventriculaire droite
      RA-43: Complications (cf. tableau 45 D)
      RA-45: insuffisance ventriculaire droite
      RA-49: endocardite
      RA-51: complications endocarditiques
      RA-55: [Myocardite, endocardite]
  - label: artères
    synonyms: [vaisseaux, vasculaire, troubles vasculaires, troubles circulatoires, arteries]
    classes: [raynaud-phenomenon, ischaemic-heart-disease]
    links:
      RG-20: insuffisance circulatoire
      RG-34: Troubles généraux et vasculaires
      RG-45: [vascularites, vascularite, syndrome de Raynaud]
      RA-10:
        [
          insuffisance circulatoire,
          artérite des membres inférieurs,
          phénomène de Raynaud,
          cardiopathie ischémique,
        ]
      RA-11: Troubles généraux et vasculaires
      RA-33: [vascularites, vascularite, syndrome de Raynaud]
  - label: cerveau
    synonyms: [cérébral, système nerveux central, brain]
    classes: [encephalopathies, encephalitis, parkinsonism, narcosis]
    links:
      RG-27: Amnésie
      RG-85: Glioblastome
      RA-10: [insuffisance vasculaire cérébrale, encéphalopathie]
  - label: nerf
    synonyms: [nerve]
    classes: [peripheral-neuropathies, lumbar-disc-herniation]
    links:
      RG-12: [Neuropathies optiques, Polyneuropathhies]
      RG-22: [Névrite optique, Polynévrites]
      RG-24: névrite radiculaire
      RG-57:
        [
          Syndrome canalaire du nerf ulnaire,
          Syndrome du canal carpien,
          Syndrome de la loge de Guyon,
          compression du nerf sciatique poplité externe,
        ]
      RA-6: névrite radiculaire
      RA-8: [Névrite optique, Polynévrites]
      RA-21: [Neuropathie optique, Polyneuropathies des membres]
      RA-39:
        [
          compression du nerf cubital,
          Syndrome du canal carpien,
          Syndrome de la loge de Guyon,
          compression du nerf sciatique poplité externe,
        ]
    main:
      label: nerfs comprimés par les gestes et postures
      tables: [RG-57, RA-39]
