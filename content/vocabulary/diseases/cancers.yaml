# Solid tumours. Cancers of the blood are in blood.yaml.
classes:
  - id: lung-cancers
    label: cancer broncho-pulmonaire primitif
    links:
      RG-6: cancer broncho-pulmonaire primitif
      RG-10ter: cancer broncho-pulmonaire primitif
      RG-16bis: cancer bronchopulmonaire primitif
      RG-20bis: cancer bronchique primitif
      RG-20ter: cancer bronchique primitif
      RG-25: cancer bronchopulmonaire primitif
      RG-30: Dégénérescence maligne bronchopulmonaire
      RG-30bis: cancer broncho-pulmonaire primitif
      RG-37ter: cancer bronchique primitif
      RG-44bis: cancer bronchopulmonaire primitif
      RG-61bis: cancer broncho-pulmonaire primitif
      RG-70ter: cancer broncho-pulmonaire primitif
      RG-81: cancer bronchique primitif
      RA-10: cancer bronchique primitif
      RA-20: cancer bronchopulmonaire par inhalation
      RA-22: cancer bronchopulmonaire primitif
      RA-35bis: cancer broncho-pulmonaire primitif
      RA-47: cancer broncho-pulmonaire primitif
      RA-47bis: cancer broncho-pulmonaire primitif
  - id: pleural-cancers
    label: mésothéliome et tumeurs de la plèvre
    links:
      RG-30: [Mésothéliome malin primitif de la plèvre, Autres tumeurs pleurales primitives]
      RA-47: [Mésothéliome malin primitif de la plèvre, Autres tumeurs pleurales primitives]
  - id: urinary-tract-cancers
    label: tumeurs de la vessie et des voies urinaires
    links:
      RG-15ter: "Tumeur primitive de l'épithélium urinaire (vessie, voies excrétrices supérieures)"
      RG-16bis: "Tumeur primitive de l'épithélium urinaire (vessie, voies excrétrices supérieures)"
      RA-10: cancer des voies urinaires
      RA-35bis: "Tumeur primitive de l'épithélium urinaire (vessie, voies excrétrices supérieures)"
  - id: skin-carcinomas
    label: carcinomes de la peau
    links:
      RG-16bis: Épithélioma primitif de la peau
      RG-20: Épithélioma cutané primitif
      RG-36bis: Épithélioma primitif de la peau
      RA-10: carcinomes cutanés baso-cellulaires ou spino-cellulaires
      RA-25bis: Épithéliomas primitifs de la peau
      RA-35bis: Épithéliomas primitifs de la peau
  - id: bowen-disease
    label: maladie de Bowen
    links: { RG-20: maladie de Bowen, RA-10: maladie de Bowen (dyskératose lenticulaire) }
  - id: sinonasal-cancers
    label: cancers des fosses nasales et des sinus
    links:
      RG-10ter: Cancer des cavités nasales
      RG-37ter: Cancer primitif de l'ethmoïde et des sinus de la face
      RG-47: "carcinome des fosses nasales, de l'ethmoïde et des autres sinus"
      RA-36: "Cancer primitif des fosses nasales, de l'ethmoïde et des sinus"
  - id: liver-cancers
    label: tumeurs malignes du foie
    links:
      RG-20: angiosarcome du foie
      RG-45: carcinome hépato-cellulaire
      RG-52: Angiosarcome
      RG-52bis: carcinome hépatocellulaire
      RA-10: [adénocarcinome hépatocellulaire, angiosarcome du foie]
      RA-33: carcinome hépato-cellulaire
  - id: throat-cancers
    label: cancers du larynx et du nasopharynx
    links:
      RG-30ter: Cancer primitif du larynx
      RG-43bis: Carcinome du nasopharynx
      RA-28bis: Carcinome du nasopharynx
      RA-47ter: Cancer primitif du larynx
  - id: other-solid-cancers
    label: tumeurs malignes
    links:
      RG-6: Sarcome osseux
      RG-30ter: Cancer primitif de l'ovaire
      RG-85: Glioblastome
      RG-101: Cancer primitif du rein
      RG-102: Cancer de la prostate
      RA-20: Sarcome osseux
      RA-47ter: Cancer primitif de l'ovaire
      RA-61: Cancer de la prostate

entries:
  - label: cancer
    synonyms: [affection cancéreuse, néoplasie, cancérogène, cancérigène, malignancy]
    classes:
      [
        lung-cancers,
        pleural-cancers,
        urinary-tract-cancers,
        skin-carcinomas,
        bowen-disease,
        sinonasal-cancers,
        liver-cancers,
        throat-cancers,
        other-solid-cancers,
        leukaemias,
        other-blood-cancers,
      ]
  - label: tumeur
    synonyms: [tumeur maligne, néoplasme, tumour, tumor]
    classes:
      [
        lung-cancers,
        pleural-cancers,
        urinary-tract-cancers,
        skin-carcinomas,
        sinonasal-cancers,
        liver-cancers,
        throat-cancers,
        other-solid-cancers,
      ]
  - label: carcinome
    synonyms: [carcinoma]
    classes:
      [lung-cancers, urinary-tract-cancers, skin-carcinomas, sinonasal-cancers, throat-cancers]
    links:
      RG-30ter: [Cancer primitif de l'ovaire, Cancer primitif du larynx]
      RG-45: carcinome hépato-cellulaire
      RG-52bis: carcinome hépatocellulaire
      RG-101: Cancer primitif du rein
      RG-102: Cancer de la prostate
      RA-10:
        [
          adénocarcinome hépatocellulaire,
          cancer bronchique primitif,
          cancer des voies urinaires,
          carcinomes cutanés baso-cellulaires ou spino-cellulaires,
        ]
      RA-33: carcinome hépato-cellulaire
      RA-47ter: [Cancer primitif de l'ovaire, Cancer primitif du larynx]
      RA-61: Cancer de la prostate
  - label: adénocarcinome
    synonyms: [adenocarcinoma]
    classes: [lung-cancers, sinonasal-cancers]
    links:
      RG-30ter: Cancer primitif de l'ovaire
      RG-101: Cancer primitif du rein
      RG-102: Cancer de la prostate
      RA-10: [adénocarcinome hépatocellulaire, cancer bronchique primitif]
      RA-47ter: Cancer primitif de l'ovaire
      RA-61: Cancer de la prostate
  - label: cancer du poumon
    synonyms: [tumeur du poumon, tumeur pulmonaire]
    classes: [lung-cancers]
    main:
      label: cancer du poumon après inhalation de poussières d'amiante
      tables: [RG-30bis, RA-47bis]
  - label: cancer broncho-pulmonaire
    synonyms: [CBP, cancer broncho-pulmonaire primitif, bronchopulmonary cancer]
    classes: [lung-cancers]
    main:
      label: cancer broncho-pulmonaire (CBP) après inhalation de poussières d'amiante
      tables: [RG-30bis, RA-47bis]
  - label: cancer bronchique
    synonyms:
      [cancer des bronches, cancer bronchique primitif, carcinome bronchique, bronchial cancer]
    classes: [lung-cancers]
    main:
      label: cancer bronchique après inhalation de poussières d'amiante
      tables: [RG-30bis, RA-47bis]
  - label: cancer pulmonaire
    synonyms: [carcinome pulmonaire, néoplasie pulmonaire]
    classes: [lung-cancers]
    main:
      label: cancer pulmonaire après inhalation de poussières d'amiante
      tables: [RG-30bis, RA-47bis]
  - label: lung cancer
    classes: [lung-cancers]
    main:
      label: lung cancer after inhaling asbestos dust
      tables: [RG-30bis, RA-47bis]
  - label: adénocarcinome pulmonaire
    synonyms: [adénocarcinome bronchique, adénocarcinome du poumon, lung adenocarcinoma]
    classes: [lung-cancers]
  - label: carcinome épidermoïde bronchique
    synonyms: [carcinome épidermoïde du poumon, squamous cell lung cancer]
    classes: [lung-cancers]
  - label: cancer du poumon à petites cellules
    synonyms: [CBPC, carcinome bronchique à petites cellules, small cell lung cancer]
    classes: [lung-cancers]
  - label: cancer du poumon non à petites cellules
    synonyms: [CBNPC, CPNPC, NSCLC, carcinome bronchique à grandes cellules]
    classes: [lung-cancers]
  - label: mésothéliome
    synonyms:
      [
        mésothéliome pleural,
        mésothéliome malin,
        mesothelioma,
        mésothéliome épithélioïde,
        mésothéliome sarcomatoïde,
        mésothéliome biphasique,
      ]
    links: { RG-30: Mésothéliome malin primitif, RA-47: Mésothéliome malin primitif }
  - label: cancer de la plèvre
    synonyms: [tumeur pleurale, tumeur de la plèvre, cancer pleural, pleural cancer]
    classes: [pleural-cancers]
  - label: mésothéliome péritonéal
    synonyms: [mésothéliome du péritoine, peritoneal mesothelioma]
    links: { RG-30: 'Mésothéliome malin primitif de la plèvre, du péritoine', RA-47: péritoine }
  - label: cancer du péritoine
    synonyms: [cancer péritonéal, peritoneal cancer]
    links:
      RG-30: 'Mésothéliome malin primitif de la plèvre, du péritoine'
      RG-30ter: séreuse péritonéale
      RA-47: péritoine
      RA-47ter: séreuse péritonéale
  - label: mésothéliome du péricarde
    synonyms: [mésothéliome péricardique, cancer du péricarde, pericardial mesothelioma]
    links:
      RG-30: 'Mésothéliome malin primitif de la plèvre, du péritoine, du péricarde'
      RA-47: péricarde
  - label: cancer de la vessie
    synonyms: [tumeur de la vessie, tumeur vésicale, cancer vésical, bladder cancer]
    classes: [urinary-tract-cancers]
  - label: carcinome urothélial
    synonyms:
      [
        tumeur urothéliale,
        cancer urothélial,
        carcinome à cellules transitionnelles,
        urothelial carcinoma,
        carcinome in situ de la vessie,
      ]
    classes: [urinary-tract-cancers]
  - label: cancer des voies urinaires
    synonyms:
      [
        cancer de l'uretère,
        cancer du bassinet,
        tumeur des voies excrétrices supérieures,
        TVES,
        urinary tract cancer,
      ]
    classes: [urinary-tract-cancers]
  - label: polype de la vessie
    synonyms:
      [
        polype vésical,
        tumeur papillaire de la vessie,
        bladder polyp,
        papillome de la vessie,
        tumeur bénigne de la vessie,
      ]
    links:
      RG-15ter: "Tumeur primitive de l'épithélium urinaire (vessie, voies excrétrices supérieures)"
      RG-16bis: "Tumeur primitive de l'épithélium urinaire (vessie, voies excrétrices supérieures)"
      RA-35bis: "Tumeur primitive de l'épithélium urinaire (vessie, voies excrétrices supérieures)"
  - label: cancer du rein
    synonyms:
      [
        cancer rénal,
        tumeur du rein,
        tumeur rénale,
        carcinome rénal,
        carcinome à cellules rénales,
        kidney cancer,
      ]
    links: { RG-101: Cancer primitif du rein }
  - label: cancer de la prostate
    synonyms:
      [adénocarcinome prostatique, cancer prostatique, tumeur de la prostate, prostate cancer]
    links: { RG-102: Cancer de la prostate, RA-61: Cancer de la prostate }
  - label: cancer de l'ovaire
    synonyms: [cancer ovarien, tumeur de l'ovaire, carcinome ovarien, ovarian cancer]
    links: { RG-30ter: Cancer primitif de l'ovaire, RA-47ter: Cancer primitif de l'ovaire }
  - label: cancer des trompes de Fallope
    synonyms: [cancer tubaire, fallopian tube cancer]
    links: { RG-30ter: séreuse tubaire, RA-47ter: séreuse tubaire }
  - label: cancer de la peau
    synonyms: [cancer cutané, tumeur de la peau, tumeur cutanée, skin cancer]
    classes: [skin-carcinomas, bowen-disease]
  - label: épithélioma
    synonyms: [carcinome cutané, épithélioma cutané, skin carcinoma]
    classes: [skin-carcinomas]
  - label: carcinome basocellulaire
    synonyms: [épithélioma basocellulaire, cancer basocellulaire, basal cell carcinoma]
    classes: [skin-carcinomas]
  - label: carcinome spinocellulaire
    synonyms: [carcinome épidermoïde cutané, épithélioma spinocellulaire, squamous cell skin cancer]
    classes: [skin-carcinomas]
  - label: cancer du scrotum
    synonyms: [épithélioma du scrotum, scrotal cancer]
    classes: [skin-carcinomas]
  - label: maladie de Bowen
    synonyms: [Bowen, dyskératose lenticulaire, Bowen's disease]
    links: { RG-20: maladie de Bowen, RA-10: maladie de Bowen (dyskératose lenticulaire) }
  - label: cancer de l'ethmoïde
    synonyms: [adénocarcinome de l'ethmoïde, cancer ethmoïdal, tumeur de l'ethmoïde, ethmoid cancer]
    links:
      RG-37ter: Cancer primitif de l'ethmoïde
      RG-47: "carcinome des fosses nasales, de l'ethmoïde"
      RA-36: "Cancer primitif des fosses nasales, de l'ethmoïde"
  - label: cancer des sinus
    synonyms:
      [cancer des sinus de la face, cancer du sinus maxillaire, tumeur des sinus, sinus cancer]
    links:
      RG-37ter: Cancer primitif de l'ethmoïde et des sinus de la face
      RG-47: "carcinome des fosses nasales, de l'ethmoïde et des autres sinus"
      RA-36: "Cancer primitif des fosses nasales, de l'ethmoïde et des sinus"
  - label: cancer des fosses nasales
    synonyms: [cancer des cavités nasales, nasal cavity cancer]
    links:
      RG-10ter: Cancer des cavités nasales
      RG-47: carcinome des fosses nasales
      RA-36: Cancer primitif des fosses nasales
  - label: cancer naso-sinusien
    synonyms: [cancer du nez, cancer nasal, cancer rhino-sinusien, sinonasal cancer]
    classes: [sinonasal-cancers]
  - label: cancer du nasopharynx
    synonyms:
      [
        cancer du rhinopharynx,
        cancer du cavum,
        carcinome nasopharyngé,
        cancer du pharynx,
        UCNT,
        nasopharyngeal cancer,
      ]
    links: { RG-43bis: Carcinome du nasopharynx, RA-28bis: Carcinome du nasopharynx }
  - label: cancer du larynx
    synonyms:
      [
        cancer laryngé,
        cancer des cordes vocales,
        cancer de la glotte,
        tumeur du larynx,
        laryngeal cancer,
      ]
    links: { RG-30ter: Cancer primitif du larynx, RA-47ter: Cancer primitif du larynx }
  - label: dysplasie du larynx
    synonyms: [dysplasie laryngée, dysplasie des cordes vocales, laryngeal dysplasia]
    links:
      RG-30ter: Dysplasie primitive de haut grade
      RA-47ter: Dysplasie primitive de haut grade
  - label: cancer de la gorge
    synonyms: [throat cancer]
    classes: [throat-cancers]
  - label: cancer ORL
    synonyms: [cancer des voies aérodigestives supérieures, cancer des VADS, head and neck cancer]
    classes: [sinonasal-cancers, throat-cancers]
  - label: cancer du foie
    synonyms: [cancer hépatique, tumeur du foie, tumeur hépatique, liver cancer]
    classes: [liver-cancers]
  - label: carcinome hépatocellulaire
    synonyms: [CHC, hépatocarcinome, hépatome, hepatocellular carcinoma]
    links:
      RG-45: carcinome hépato-cellulaire
      RG-52bis: carcinome hépatocellulaire
      RA-10: adénocarcinome hépatocellulaire
      RA-33: carcinome hépato-cellulaire
  - label: angiosarcome
    synonyms: [angiosarcome du foie, angiosarcome hépatique, hémangiosarcome, angiosarcoma]
    links: { RG-20: angiosarcome du foie, RG-52: Angiosarcome, RA-10: angiosarcome du foie }
  - label: sarcome
    synonyms: [sarcoma]
    links:
      RG-6: Sarcome osseux
      RG-20: angiosarcome du foie
      RG-52: Angiosarcome
      RA-10: angiosarcome du foie
      RA-20: Sarcome osseux
  - label: cancer des os
    synonyms: [sarcome osseux, ostéosarcome, cancer osseux, tumeur osseuse, bone cancer]
    links: { RG-6: Sarcome osseux, RA-20: Sarcome osseux }
  - label: glioblastome
    synonyms:
      [
        cancer du cerveau,
        tumeur du cerveau,
        tumeur cérébrale,
        glioblastoma,
        brain tumour,
        brain cancer,
      ]
    links: { RG-85: Glioblastome }
