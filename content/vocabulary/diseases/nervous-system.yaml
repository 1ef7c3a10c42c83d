# Neurological and psychiatric disorders.
classes:
  - id: peripheral-neuropathies
    label: atteintes des nerfs périphériques
    links:
      RG-1: neuropathie périphérique
      RG-3: Névrite ou polynévrite
      RG-12: Polyneuropathhies
      RG-19: atteinte des nerfs périphériques
      RG-20: Polynévrites
      RG-22: Polynévrites
      RG-45: neuropathies périphériques
      RG-59: Polynévrites
      RG-76: neuropathie périphérique
      RA-5bis: atteinte des nerfs périphériques
      RA-8: Polynévrites
      RA-10: neuropathie périphérique
      RA-18: neuropathie périphérique
      RA-21: Polyneuropathies des membres
      RA-33: neuropathies périphériques
      RA-41: Polynévrites
  - id: encephalopathies
    label: atteintes toxiques du cerveau
    links:
      RG-1: encéphalopathie
      RG-2: encéphalopathie
      RG-20: encéphalopathie
      RG-26: Troubles encéphalo-médullaires
      RG-84: [encéphalopathies, encéphalopathie]
      RA-10: encéphalopathie
      RA-12: encéphalopathie
      RA-18: encéphalopathie
      RA-23: Troubles encéphalo-médullaires
      RA-48: [encéphalopathies, encéphalopathie]
  - id: narcosis
    label: troubles neurologiques aigus
    links:
      RG-3: Accidents nerveux aigus
      RG-9: Accidents nerveux aigus
      RG-11: Accidents nerveux aigus
      RG-15: 'somnolence, narcose'
      RG-84: Syndrome ébrieux ou narcotique
      RA-19bis: Troubles neurologiques (cf. tableau 48 A)
      RA-48: Syndrome ébrieux ou narcotique
  - id: meningitis
    label: atteintes des méninges
    links:
      RG-19: méningite
      RG-24: [réaction neuro-méningée, méningite]
      RG-76: méningite
      RG-87: Formes neuroméningées
      RG-92: méningite
      RA-5bis: méningite
      RA-6: [réaction neuro-méningée, méningite]
      RA-52: Formes neuro-méningées
      RA-55: méningite
  - id: encephalitis
    label: inflammations du cerveau
    links:
      RG-19: Encéphalo-myélite progressive
      RG-24: méningo-encéphalite
      RG-76: encéphalite
      RA-5bis: encéphalomyélite progressive
      RA-6: méningo-encéphalite
  - id: parkinsonism
    label: syndromes parkinsoniens
    links: { RG-39: Syndrome neurologique du type parkinsonien, RA-58: Maladie de Parkinson }

entries:
  - label: Parkinson
    synonyms: [maladie de Parkinson, Parkinson's disease]
    classes: [parkinsonism]
    main:
      label: maladie de Parkinson confirmée par un neurologue
      tables: [RA-58]
  - label: syndrome parkinsonien
    synonyms: [parkinsonisme, syndrome extrapyramidal, parkinsonism]
    links: { RG-39: Syndrome neurologique du type parkinsonien, RA-58: Maladie de Parkinson }
  - label: troubles neurologiques
    synonyms:
      [
        neurologique,
        atteinte neurologique,
        système nerveux,
        troubles nerveux,
        neurological disorder,
      ]
    classes:
      [peripheral-neuropathies, encephalopathies, narcosis, meningitis, encephalitis, parkinsonism]
    links:
      RG-13: coma
      RG-21: coma
      RG-22: [Syndrome aigu neuro-digestif, Polynévrites]
      RG-27: [Amnésie, Ataxie]
      RG-34: Troubles nerveux
      RG-64: céphalées
      RA-8: [Syndrome aigu neuro-digestif, Polynévrites]
      RA-11: Troubles nerveux
      RA-40: céphalées
  - label: neuropathie
    synonyms: [neuropathy]
    classes: [peripheral-neuropathies]
    links:
      RG-12: [Neuropathies optiques, Polyneuropathhies]
      RG-22: [Névrite optique, Polynévrites]
      RA-8: [Névrite optique, Polynévrites]
      RA-21: [Neuropathie optique, Polyneuropathies des membres]
  - label: neuropathie périphérique
    synonyms:
      [atteinte des nerfs périphériques, neuropathie sensitivomotrice, peripheral neuropathy]
    classes: [peripheral-neuropathies]
  - label: polynévrite
    synonyms: [polyneuropathie, polyneuritis, polyneuropathy]
    classes: [peripheral-neuropathies]
  - label: névrite
    synonyms: [neuritis]
    classes: [peripheral-neuropathies]
    links:
      RG-22: [Névrite optique, Polynévrites]
      RG-24: névrite radiculaire
      RA-6: névrite radiculaire
      RA-8: [Névrite optique, Polynévrites]
  - label: neuropathie du trijumeau
    synonyms: [névrite trigéminale, neuropathie trigéminale, nerf trijumeau, trigeminal neuropathy]
    links: { RG-12: neuropathies trigéminales, RA-21: neuropathie trigéminale }
  - label: paralysie faciale
    synonyms: [facial palsy]
    links:
      RG-19: atteinte des nerfs périphériques et crâniens
      RG-92: paralysie faciale
      RA-5bis: atteinte des nerfs périphériques et crâniens
      RA-55: paralysie faciale
  - label: troubles de la sensibilité
    synonyms:
      [perte de sensibilité, hypoesthésie, paresthésies, fourmillements, engourdissement, numbness]
    classes: [peripheral-neuropathies]
    links:
      RG-19: [troubles de la sensibilité, atteinte des nerfs périphériques]
      RG-57:
        [
          Syndrome canalaire du nerf ulnaire,
          Syndrome du canal carpien,
          Syndrome de la loge de Guyon,
        ]
      RG-69: troubles prolongés de la sensibilité
      RA-5bis: [troubles de la sensibilité, atteinte des nerfs périphériques]
      RA-29: troubles prolongés de la sensibilité
      RA-39: [compression du nerf cubital, Syndrome du canal carpien, Syndrome de la loge de Guyon]
  - label: encéphalopathie
    synonyms: [encéphalopathie toxique, encephalopathy]
    classes: [encephalopathies]
  - label: encéphalopathie aiguë
    synonyms: [acute encephalopathy]
    links:
      RG-1: Encéphalopathie aiguë
      RG-2: Encéphalopathie aiguë
      RG-20: encéphalopathie
      RG-26: Troubles encéphalo-médullaires
      RA-10: encéphalopathie
      RA-12: Encéphalopathie aiguë
      RA-18: Encéphalopathie aiguë
      RA-23: Troubles encéphalo-médullaires
  - label: encéphalopathie chronique
    synonyms: [syndrome psycho-organique, psychosyndrome organique, chronic toxic encephalopathy]
    links:
      RG-1: Encéphalopathie chronique
      RG-84: Encéphalopathies caractérisées par des altérations des fonctions cognitives
      RA-18: Encéphalopathie chronique
      RA-48: Encéphalopathies caractérisées par des altérations des fonctions cognitives
  - label: troubles cognitifs
    synonyms: [déclin cognitif, déficit cognitif, cognitive impairment]
    links:
      RG-1: altérations des fonctions cognitives
      RG-27: Amnésie
      RG-84: altérations des fonctions cognitives
      RA-18: altérations des fonctions cognitives
      RA-48: altérations des fonctions cognitives
  - label: troubles de la mémoire
    synonyms: [perte de mémoire, amnésie, troubles mnésiques, memory loss, amnesia]
    links:
      RG-1: déficit de la mémoire épisodique
      RG-27: Amnésie
      RG-84: 'troubles de la dextérité, de la mémoire'
      RA-18: déficit de la mémoire épisodique
      RA-48: 'troubles de la dextérité, de la mémoire'
  - label: troubles de l'attention
    synonyms: [difficultés à se concentrer, attention deficit]
    links:
      RG-1: diminution de l'attention
      RG-84: "des fonctions exécutives, de l'attention"
      RA-18: diminution de l'attention
      RA-48: "des fonctions exécutives, de l'attention"
  - label: ralentissement psychomoteur
    synonyms: [psychomotor slowing]
    links:
      RG-1: ralentissement psychomoteur
      RG-84: ralentissement psychomoteur
      RA-18: ralentissement psychomoteur
      RA-48: ralentissement psychomoteur
  - label: syndrome ébrieux
    synonyms:
      [syndrome narcotique, narcose, ébriété, sensation d'ivresse, somnolence, narcosis, drowsiness]
    classes: [narcosis]
  - label: coma
    synonyms: [perte de connaissance, unconsciousness]
    links:
      RG-1: coma
      RG-13: coma
      RG-15: coma
      RG-21: coma
      RG-26: coma
      RG-27: coma
      RG-84: coma
      RA-18: coma
      RA-19bis: Troubles neurologiques (cf. tableau 48 A)
      RA-23: coma
      RA-48: coma
  - label: confusion mentale
    synonyms: [syndrome confusionnel, désorientation, mental confusion]
    links:
      RG-22: confusion mentale
      RG-26: accès confusionnels
      RG-34: confusion mentale
      RA-8: confusion mentale
      RA-11: confusion mentale
      RA-23: accès confusionnels
  - label: délire
    synonyms: [delirium]
    links: { RG-22: délire, RG-27: délire, RA-8: délire }
  - label: hallucinations
    links: { RG-1: hallucinations, RA-18: hallucinations }
  - label: convulsions
    synonyms: [crise convulsive, seizures]
    links:
      RG-1: convulsions
      RG-26: [crises épileptiformes, crises épileptiques]
      RA-18: convulsions
      RA-23: [crises épileptiformes, crises épileptiques]
  - label: crise d'épilepsie
    synonyms: [épilepsie, epilepsy]
    links:
      RG-26: [crises épileptiformes, crises épileptiques]
      RA-23: [crises épileptiformes, crises épileptiques]
  - label: tremblements
    synonyms: [tremblement intentionnel, tremor]
    links:
      RG-2: tremblement intentionnel
      RG-26: tremblements intentionnels
      RA-12: tremblement intentionnel
      RA-23: tremblements intentionnels
  - label: tremblement de repos
    synonyms: [resting tremor]
    classes: [parkinsonism]
  - label: ataxie
    synonyms: [troubles de la coordination, ataxia]
    links:
      RG-2: Ataxie cérébelleuse
      RG-26: ataxies
      RG-27: ataxie
      RG-92: ataxie
      RA-12: Ataxie cérébelleuse
      RA-23: ataxies
      RA-55: ataxie
  - label: syndrome cérébelleux
    synonyms: [ataxie cérébelleuse, cerebellar ataxia]
    links: { RG-2: Ataxie cérébelleuse, RA-12: Ataxie cérébelleuse }
  - label: myoclonies
    synonyms: [myoclonus]
    links: { RG-26: myoclonies, RA-23: myoclonies }
  - label: troubles de la parole
    synonyms: [aphasie, dysarthrie, troubles du langage, aphasia, dysarthria]
    links: { RG-26: aphasie et dysarthrie, RA-23: aphasie et dysarthrie }
  - label: maux de tête
    synonyms: [mal de tête, céphalées, headache]
    links:
      RG-22: céphalée
      RG-34: céphalées
      RG-64: céphalées
      RA-8: céphalée
      RA-11: céphalées
      RA-40: céphalées
  - label: méningite
    synonyms: [syndrome méningé, meningitis]
    classes: [meningitis]
  - label: méningite purulente
    synonyms: [purulent meningitis]
    links: { RG-76: méningite, RG-92: Méningite purulente, RA-55: Méningite purulente }
  - label: encéphalite
    synonyms: [méningo-encéphalite, encephalitis]
    classes: [encephalitis]
  - label: myélite
    synonyms: [encéphalomyélite, myelitis]
    links:
      RG-19: Encéphalo-myélite progressive
      RG-24: myélite
      RA-5bis: encéphalomyélite progressive
      RA-6: myélite
  - label: arachnoïdite
    synonyms: [arachnoiditis]
    links: { RG-24: arachnoïdite, RA-6: arachnoïdite }
  - label: dépression
    synonyms: [état dépressif, syndrome dépressif, depressive disorder]
    links:
      RG-22: états dépressifs
      RG-24: syndrome dépressif
      RG-26: dépression mélancolique
      RA-6: syndrome dépressif
      RA-8: états dépressifs
      RA-23: dépression mélancolique
  - label: anxiété
    synonyms: [angoisse, anxiety]
    links: { RG-26: anxiété pantophobique, RA-23: anxiété pantophobique }
  - label: troubles psychiques
    synonyms: [troubles psychiatriques, troubles mentaux, mental disorder]
    links:
      RG-22: Troubles psychiques
      RG-24: manifestations psychopathologiques
      RG-26: [anxiété pantophobique, dépression mélancolique]
      RA-6: manifestations psychopathologiques
      RA-8: Troubles psychiques
      RA-23: [anxiété pantophobique, dépression mélancolique]
